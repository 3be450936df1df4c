import { useState } from 'react';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ConnectorCard } from '../../components/reference/ConnectorCard';
import { ConnectorPicker } from '../../components/reference/ConnectorPicker';
import { PinLegend } from '../../components/reference/PinLegend';
import { RegionFilter } from '../../components/reference/RegionFilter';
import { SectionLinkRow } from '../../components/reference/SectionLinkRow';
import { CONNECTORS } from '../../content/connectors';
import { findSection } from '../../content/guide';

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
        <RegionFilter region={region} onChange={changeRegion} />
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
