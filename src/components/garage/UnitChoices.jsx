import { CURRENCY_OPTIONS } from '../../config/options';
import { useSettings } from '../../hooks/useSettings';
import { useSettingsActions } from '../../hooks/useSettingsActions';
import { Card } from '../common/Card';
import { FilterChips } from '../common/Chip';
import { SegmentedControl } from '../common/SegmentedControl';
import { FieldFrame } from '../forms/FieldFrame';

const UNIT_SYSTEMS = [
  {
    label: 'mi, gal, °F',
    accessibilityLabel: 'Miles and gallons',
    value: { distanceUnit: 'mi', volumeUnit: 'gal', temperatureUnit: 'F' },
  },
  {
    label: 'mi, L, °C',
    accessibilityLabel: 'Miles and liters',
    value: { distanceUnit: 'mi', volumeUnit: 'L', temperatureUnit: 'C' },
  },
  {
    label: 'km, L, °C',
    accessibilityLabel: 'Kilometers and liters',
    value: { distanceUnit: 'km', volumeUnit: 'L', temperatureUnit: 'C' },
  },
];

/** The unit and currency settings, in short form for the first vehicle. They save at once. */
export function UnitChoices({ onDistanceUnitChange }) {
  const settings = useSettings();
  const { changeSettings } = useSettingsActions();
  const selectedSystem = UNIT_SYSTEMS.find(
    ({ value }) =>
      value.distanceUnit === settings.distanceUnit &&
      value.volumeUnit === settings.volumeUnit,
  );

  async function changeUnits(units) {
    if (
      (await changeSettings(units)) &&
      units.distanceUnit !== settings.distanceUnit
    ) {
      onDistanceUnitChange(settings.distanceUnit, units.distanceUnit);
    }
  }

  return (
    <Card>
      <FieldFrame label="Units">
        <SegmentedControl
          label="Units"
          options={UNIT_SYSTEMS}
          value={selectedSystem?.value}
          onChange={changeUnits}
        />
      </FieldFrame>
      <FieldFrame
        label="Currency"
        hint="More choices, and your prices, are in Settings."
      >
        <FilterChips
          label="Currency"
          options={CURRENCY_OPTIONS}
          value={settings.currency}
          onChange={currency => changeSettings({ currency })}
        />
      </FieldFrame>
    </Card>
  );
}
