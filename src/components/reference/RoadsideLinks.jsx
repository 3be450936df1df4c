import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';

export function RoadsideLinks() {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeading>On the road</SectionHeading>
      <RowGroup>
        <ListRow
          icon="car-brake-alert"
          tone="error"
          title="Warning lights"
          subtitle="What it means and what to do"
          onPress={() => navigation.navigate('WarningLights')}
        />
        <ListRow
          icon="lifebuoy"
          tone="warning"
          title="Help on the road"
          subtitle="Checklists for when you are stuck"
          onPress={() => navigation.navigate('RoadHelp')}
        />
        <ListRow
          icon="ev-plug-ccs2"
          tone="success"
          title="Connectors"
          subtitle="Which plug fits your car"
          onPress={() => navigation.navigate('Connectors')}
        />
      </RowGroup>
    </>
  );
}
