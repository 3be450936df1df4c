import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { BrandScreen, BrandTitle } from '../../components/layout/BrandScreen';

export function MoreTabScreen({ navigation }) {
  return (
    <BrandScreen header={<BrandTitle title="More" />}>
      <RowGroup>
        <ListRow
          icon="cog"
          title="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </RowGroup>
    </BrandScreen>
  );
}
