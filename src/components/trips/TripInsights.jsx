import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { shouldOfferMeasuredEfficiency } from '../../domain/tripTotals';
import { useGarageActions } from '../../hooks/useGarageActions';
import { useSettings } from '../../hooks/useSettings';
import { useTripSummary } from '../../hooks/useTrips';
import { Button } from '../common/Button';
import { FilterChips } from '../common/Chip';
import { Notice } from '../common/Notice';
import { EfficiencyTrendChart } from './EfficiencyTrendChart';
import { TemperatureBandsCard } from './TemperatureBandsCard';
import { TripSummaryCard } from './TripSummaryCard';

const CHART_OPTIONS = [
  { value: 'trend', label: 'Over time' },
  { value: 'temperature', label: 'By temperature' },
];

/** The figures and charts above the trips of `vehicle`, which has at least one trip. */
export function TripInsights({ vehicle, trend, temperatureBands }) {
  const { distanceUnit } = useSettings();
  const totals = useTripSummary(vehicle.id);
  const { editVehicle } = useGarageActions();
  const [chosenChart, setChosenChart] = useState('trend');
  const hasTrend = totals.tripCount > 1;
  const hasChartChoice = hasTrend && temperatureBands.length > 0;

  return (
    <View style={styles.insights}>
      <TripSummaryCard vehicle={vehicle} totals={totals} />
      {shouldOfferMeasuredEfficiency(totals, vehicle, distanceUnit) && (
        <Button
          variant="tonal"
          isCompact
          icon="garage"
          label="Use this in my garage"
          onPress={() =>
            editVehicle(vehicle, { efficiency: totals.efficiency })
          }
        />
      )}
      {hasChartChoice && (
        <View style={styles.chips}>
          <FilterChips
            label="Chart"
            options={CHART_OPTIONS}
            value={chosenChart}
            onChange={setChosenChart}
          />
        </View>
      )}
      {hasChartChoice && chosenChart === 'temperature' ? (
        <TemperatureBandsCard bands={temperatureBands} />
      ) : (
        hasTrend && (
          <EfficiencyTrendChart
            trend={trend}
            garageEfficiency={vehicle.efficiency}
          />
        )
      )}
      {!hasTrend && (
        <Notice
          icon="chart-line"
          message="Log one more trip to see how your efficiency changes over time."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  insights: { gap: SPACING.md },
  chips: { marginVertical: -SPACING.sm },
});
