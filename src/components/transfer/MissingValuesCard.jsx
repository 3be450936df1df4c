import { CHARGE_TYPE_OPTIONS } from '../../domain/chargeTypes';
import { getUnitLabels } from '../../domain/units';
import { useSettings } from '../../hooks/useSettings';
import { formatCount } from '../../utils/formatNumber';
import { Card } from '../common/Card';
import { Typography } from '../common/Typography';
import { ChoiceField } from '../forms/ChoiceField';
import { NumberField } from '../forms/NumberField';

/** The fields of createImportSchema that `summary` needs. */
export function MissingValuesCard({
  summary: { unpricedCount, untypedCount },
  onLayout,
}) {
  const units = getUnitLabels(useSettings());
  if (unpricedCount === 0 && untypedCount === 0) {
    return null;
  }
  return (
    <Card onLayout={onLayout}>
      <Typography role="heading" variant="strong">
        Fill in what the file leaves out
      </Typography>
      {unpricedCount > 0 && (
        <NumberField
          name="pricePerKwh"
          label="Price"
          unit={units.elecPrice}
          hint={`For ${formatCount(unpricedCount, 'session')} without a cost.`}
        />
      )}
      {untypedCount > 0 && (
        <ChoiceField
          name="type"
          label="Charge type"
          options={CHARGE_TYPE_OPTIONS}
          hint={`For ${formatCount(untypedCount, 'session')} without a type.`}
        />
      )}
    </Card>
  );
}
