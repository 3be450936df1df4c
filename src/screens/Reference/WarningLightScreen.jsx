import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { SectionHeading } from '../../components/common/SectionHeading';
import { ReaderText } from '../../components/guide/ReaderText';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { LightRow } from '../../components/reference/LightRow';
import { LightSummary } from '../../components/reference/LightSummary';
import { ManualNotice } from '../../components/reference/ManualNotice';
import { NumberedSteps } from '../../components/reference/NumberedSteps';
import { SectionLinkRow } from '../../components/reference/SectionLinkRow';
import { findSection } from '../../content/guide';
import {
  findWarningLight,
  listLightsWithSameSymbol,
} from '../../content/warningLights';
import { usePushScreen } from '../../hooks/usePushScreen';

export function WarningLightScreen({ navigation, route }) {
  const pushScreen = usePushScreen();
  const light = findWarningLight(route.params.lightId);
  const similarLights = listLightsWithSameSymbol(light);

  return (
    <Screen title={light.name}>
      <ScrollBody>
        <LightSummary light={light} />

        <SectionHeading>What it means</SectionHeading>
        <ReaderText>{light.meaning}</ReaderText>

        <SectionHeading>What to do</SectionHeading>
        <Card>
          <NumberedSteps steps={light.steps} />
        </Card>
        <ManualNotice />

        {similarLights.length > 0 && (
          <>
            <SectionHeading>Same symbol, different color</SectionHeading>
            <RowGroup>
              {similarLights.map(similarLight => (
                <LightRow
                  key={similarLight.id}
                  hasBadge
                  light={similarLight}
                  onPress={() =>
                    pushScreen('WarningLight', { lightId: similarLight.id })
                  }
                />
              ))}
            </RowGroup>
          </>
        )}

        <SectionHeading>More help</SectionHeading>
        <RowGroup>
          <SectionLinkRow section={findSection(light.sectionId)} />
          {light.severity !== 'info' && (
            <ListRow
              icon="lifebuoy"
              tone="warning"
              title="Help on the road"
              subtitle="Towing, a dead battery and more"
              onPress={() => navigation.navigate('RoadHelp')}
            />
          )}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
