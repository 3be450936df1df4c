import { useWatch } from 'react-hook-form';
import { parseInputValue } from '../../domain/schemas/formValues';
import { vehicleFormSchema } from '../../domain/schemas/garageSchemas';
import { isPlausibleEfficiency } from '../../domain/tripTotals';
import { formatConsumption, getUnitLabels } from '../../domain/units';
import { useSettings } from '../../hooks/useSettings';
import { useSuggestedInput } from '../../hooks/useSuggestedInput';
import { formatInputNumber } from '../../utils/formatNumber';
import { Badge } from '../common/Badge';
import { SectionHeading } from '../common/SectionHeading';
import { FieldRow } from '../forms/FieldRow';
import { NumberField } from '../forms/NumberField';
import { SwitchField } from '../forms/SwitchField';
import { TextField } from '../forms/TextField';

const toPowerSuggestion = kw => ({ label: `${kw} kW`, value: String(kw) });
const TYPICAL_AC_POWERS = [7.4, 9.6, 11, 11.5].map(toPowerSuggestion);
const TYPICAL_DC_POWERS = [50, 100, 150, 250].map(toPowerSuggestion);

/** @param catalogueTexts The input text that the catalogue filled in, by field name. */
export function VehicleFields({ isNew, catalogueTexts }) {
  const settings = useSettings();
  const units = getUnitLabels(settings);
  const texts = useWatch();
  const [batteryKwh, ratedRange, efficiency] = [
    'usableBatteryKwh',
    'ratedRange',
    'efficiency',
  ].map(name => parseInputValue(vehicleFormSchema, name, texts[name]));

  const nameSuggestion = useSuggestedInput(
    'name',
    texts.model.replace(/\s*\(.*/, ''),
    isNew,
  );
  const efficiencySuggestion = useSuggestedInput(
    'efficiency',
    formatInputNumber(
      batteryKwh && ratedRange ? ratedRange / batteryKwh : null,
      3,
    ),
    isNew,
  );
  const renderBadge = (name, label) =>
    texts[name] === catalogueTexts[name] && <Badge label={label} />;

  return (
    <>
      <SectionHeading>Your car</SectionHeading>
      <FieldRow>
        <TextField
          name="make"
          label="Make"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <NumberField name="year" label="Year" isInteger />
      </FieldRow>
      <TextField
        name="model"
        label="Model"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        name="name"
        label="Name"
        hint="What the app calls your car."
        autoCapitalize="words"
        onEdit={nameSuggestion.onEdit}
      />

      <SectionHeading>Battery and range</SectionHeading>
      <NumberField
        name="usableBatteryKwh"
        label="Usable battery"
        unit="kWh"
        badge={renderBadge('usableBatteryKwh', 'Estimated from US EPA')}
        hint="Also called net capacity."
      />
      <NumberField
        name="ratedRange"
        label="Rated range"
        unit={units.distance}
        badge={renderBadge('ratedRange', 'US EPA')}
      />
      <NumberField
        name="efficiency"
        label="Efficiency"
        unit={units.efficiency}
        badge={renderBadge('efficiency', 'Estimated from US EPA')}
        hint={getEfficiencyHint(efficiency, settings.distanceUnit)}
        onEdit={efficiencySuggestion.onEdit}
      />
      <SwitchField
        name="hasLfpBattery"
        label="LFP battery"
        hint="Your manual or charging screen says so. Leave off if unsure."
      />

      <SectionHeading>Charging power</SectionHeading>
      <NumberField
        name="onboardChargerKw"
        label="AC limit"
        unit="kW"
        suggestions={TYPICAL_AC_POWERS}
        hint="The onboard charger. 11 kW is common."
      />
      <NumberField
        name="maxDcKw"
        label="DC limit"
        unit="kW"
        suggestions={TYPICAL_DC_POWERS}
        hint="The peak at a fast charger. 150 kW is common."
      />

      <SectionHeading>Ownership</SectionHeading>
      <NumberField name="odometer" label="Odometer" unit={units.distance} />
      <NumberField
        name="purchasePrice"
        label="Purchase price"
        unit={units.money}
        isOptional
      />
    </>
  );
}

function getEfficiencyHint(efficiency, distanceUnit) {
  if (efficiency === null) {
    return 'Range divided by battery, unless you know better.';
  }
  if (!isPlausibleEfficiency(efficiency, distanceUnit)) {
    return `That is unusual for an EV. Check that it is in ${distanceUnit}/kWh.`;
  }
  return (
    formatConsumption(efficiency, distanceUnit) ??
    'Your trip log can measure this later.'
  );
}
