import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { FilterChips } from '../../components/common/Chip';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ConnectorCard } from '../../components/reference/ConnectorCard';
import { ConnectorPicker } from '../../components/reference/ConnectorPicker';
import { PinLegend } from '../../components/reference/PinLegend';
import { SectionLinkRow } from '../../components/reference/SectionLinkRow';
import { SPACING } from '../../config/layout';
import { CONNECTORS, CONNECTOR_REGIONS } from '../../content/connectors';
import { findSection } from '../../content/guide';

const REGION_OPTIONS = [
  { value: null, label: 'All regions' },
  ...CONNECTOR_REGIONS.map(region => ({ value: region, label: region })),
];

export function ConnectorsScreen({ route }) {
  const [region, setRegion] = useState(null);
  const [selectedId, setSelectedId] = useState(
    route.params?.connectorId ?? null,
  );
  const regionalConnectors = CONNECTORS.filter(
    ({ regions }) => region === null || regions.includes(region),
  );
  const shownConnectors = regionalConnectors.filter(
    ({ id }) => selectedId === null || id === selectedId,
  );

  function changeRegion(newRegion) {
    setRegion(newRegion);
    setSelectedId(null);
  }

  return (
    <Screen title="Connectors">
      <ScrollBody>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.regions}
          contentContainerStyle={styles.regionsContent}
        >
          <FilterChips
            label="Region"
            options={REGION_OPTIONS}
            value={region}
            onChange={changeRegion}
          />
        </ScrollView>
        <ConnectorPicker
          connectors={regionalConnectors}
          selectedId={selectedId}
          onSelect={setSelectedId}
        />
        <PinLegend />
        {shownConnectors.map(connector => (
          <ConnectorCard key={connector.id} connector={connector} />
        ))}
        <RowGroup>
          <SectionLinkRow section={findSection('plugs-and-adapters')} />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  regions: { marginHorizontal: -SPACING.screen, marginVertical: -SPACING.xs },
  regionsContent: { paddingHorizontal: SPACING.screen },
});
