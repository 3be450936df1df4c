import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../components/common/Chip';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { RowGroupSegment } from '../../components/common/RowGroup';
import { SearchField } from '../../components/common/SearchField';
import { SectionHeading } from '../../components/common/SectionHeading';
import { Typography } from '../../components/common/Typography';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { VirtualList } from '../../components/layout/VirtualList';
import { CONTENT_COLUMN, SPACING } from '../../config/layout';
import { APP_IMAGES } from '../../content/appImages';
import {
  listCatalogueMakes,
  searchCatalogue,
  toVehicleFields,
} from '../../content/vehicleCatalogue';
import { formatDistance } from '../../domain/units';
import { useSettings } from '../../hooks/useSettings';
import { formatKwh } from '../../utils/formatNumber';

export function FindVehicleScreen({ navigation, route }) {
  const { distanceUnit } = useSettings();
  const [query, setQuery] = useState('');
  const entries = useMemo(() => searchCatalogue(query), [query]);

  function renderEntry({ item, index }) {
    const vehicle = toVehicleFields(item, distanceUnit);
    return (
      <RowGroupSegment
        isFirst={index === 0}
        isLast={index === entries.length - 1}
      >
        <ListRow
          overline={`${vehicle.year} ${vehicle.make}`}
          title={vehicle.model}
          subtitle={`${formatDistance(vehicle.ratedRange, distanceUnit)} rated · about ${formatKwh(vehicle.usableBatteryKwh)}`}
          onPress={() =>
            navigation.popTo(
              route.params.returnRouteName,
              { catalogueVehicle: vehicle },
              { merge: true },
            )
          }
        />
      </RowGroupSegment>
    );
  }

  return (
    <Screen title="Find your EV">
      <View style={styles.search}>
        <SearchField
          label="Make, model and year"
          placeholder="Make, model and year"
          value={query}
          onChangeText={setQuery}
          autoFocus
        />
        <Typography variant="caption" color="onSurfaceVariant">
          US EPA figures, for cars sold in the US.
        </Typography>
      </View>
      {query.trim() === '' ? (
        <MakeChips onSelect={make => setQuery(`${make} `)} />
      ) : (
        <VirtualList
          // A new key returns the list to its first row.
          key={query}
          data={entries}
          renderItem={renderEntry}
          keyboardDismissMode="on-drag"
          ListEmptyComponent={
            <EmptyState
              image={APP_IMAGES.emptySearch}
              title="No matching car"
              message="Try fewer words or leave out the year. Any car can be entered by hand."
              action={{
                label: 'Enter it myself',
                onPress: () => navigation.goBack(),
              }}
            />
          }
        />
      )}
    </Screen>
  );
}

function MakeChips({ onSelect }) {
  return (
    <ScrollBody keyboardDismissMode="on-drag">
      <SectionHeading>Browse by make</SectionHeading>
      <ChipRow>
        {listCatalogueMakes().map(make => (
          <Chip key={make} label={make} onPress={() => onSelect(make)} />
        ))}
      </ChipRow>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  search: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingBottom: SPACING.sm },
});
