import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { RowGroup } from '../../components/common/RowGroup';
import { SectionHeading } from '../../components/common/SectionHeading';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ROAD_HELP_TOPICS } from '../../content/roadHelp';
import { useOpenSection } from '../../hooks/useOpenSection';

export function RoadHelpScreen({ navigation }) {
  const openSection = useOpenSection();
  return (
    <Screen title="Help on the road">
      <ScrollBody>
        <Notice
          tone="error"
          icon="alert-octagon"
          title="Smoke, fire or a crash?"
          message="Get clear of the car and of traffic if you safely can, then call 911, 999 or 112."
          action={{
            label: 'Fire and crash advice',
            onPress: () => openSection('fire-and-crash'),
          }}
        />
        <SectionHeading>What is the problem?</SectionHeading>
        <RowGroup>
          {ROAD_HELP_TOPICS.map(({ sectionId, title, summary, icon }) => (
            <ListRow
              key={sectionId}
              icon={icon}
              tone="warning"
              title={title}
              subtitle={summary}
              onPress={() =>
                navigation.navigate('RoadHelpChecklist', { sectionId })
              }
            />
          ))}
          <ListRow
            icon="car-brake-alert"
            tone="error"
            title="A warning light is on"
            subtitle="Find it by its symbol"
            onPress={() => navigation.navigate('WarningLights')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
