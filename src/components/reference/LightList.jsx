import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { SEVERITIES } from '../../content/warningLights';
import { SectionHeading } from '../common/SectionHeading';
import { Typography } from '../common/Typography';
import { GroupedList } from './GroupedList';
import { LightRow } from './LightRow';
import { SeverityBadge } from './SeverityBadge';

/** Groups `lights` by severity, or keeps their order when `isRanked` is set. */
export function LightList({
  lights,
  isRanked,
  filterKey,
  footer,
  onOpenLight,
}) {
  const groups = isRanked
    ? [{ key: 'matches', records: lights }]
    : Object.keys(SEVERITIES).map(severity => ({
        key: severity,
        records: lights.filter(light => light.severity === severity),
      }));

  return (
    <GroupedList
      groups={groups}
      filterKey={filterKey}
      renderHeading={({ key }) =>
        isRanked ? (
          <SectionHeading>Closest matches</SectionHeading>
        ) : (
          <SeverityHeading severity={key} />
        )
      }
      renderRecord={light => (
        <LightRow
          light={light}
          hasBadge={isRanked}
          onPress={() => onOpenLight(light.id)}
        />
      )}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

function SeverityHeading({ severity }) {
  return (
    <View accessible role="heading" style={styles.heading}>
      <SeverityBadge severity={severity} />
      <Typography
        variant="caption"
        color="onSurfaceVariant"
        style={styles.advice}
      >
        {SEVERITIES[severity].advice}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
  },
  advice: { flex: 1 },
  footer: { paddingTop: SPACING.lg },
});
