import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { CONTENT_COLUMN, SPACING } from '../../config/layout';
import { CONNECTOR_REGIONS } from '../../content/connectors';
import { FilterChips } from '../common/Chip';

const REGION_OPTIONS = [
  { value: null, label: 'All regions' },
  ...CONNECTOR_REGIONS.map(region => ({ value: region, label: region })),
];

/**
 * The chips scroll in one row on a phone. They wrap on a wider screen, where the row would be
 * clipped before the screen edge with no sign that it scrolls.
 */
export function RegionFilter({ region, onChange }) {
  const { width } = useWindowDimensions();
  const chips = (
    <FilterChips
      label="Region"
      options={REGION_OPTIONS}
      value={region}
      onChange={onChange}
    />
  );

  return width > CONTENT_COLUMN.maxWidth ? (
    chips
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.screen, marginVertical: -SPACING.xs },
  rowContent: { paddingHorizontal: SPACING.screen },
});
