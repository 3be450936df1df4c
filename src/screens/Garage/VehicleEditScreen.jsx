import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { FormScreen } from '../../components/forms/FormScreen';
import { UnitChoices } from '../../components/garage/UnitChoices';
import { VehicleFields } from '../../components/garage/VehicleFields';
import { toInputValues } from '../../domain/schemas/formValues';
import { vehicleFormSchema } from '../../domain/schemas/garageSchemas';
import { convertDistance } from '../../domain/units';
import { useCataloguePicker } from '../../hooks/useCataloguePicker';
import { useGarageActions } from '../../hooks/useGarageActions';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useVehicle, useVehicleList } from '../../hooks/useVehicle';

const NEW_VEHICLE = { hasLfpBattery: false, odometer: 0 };

export function VehicleEditScreen({ navigation, route }) {
  const vehicleId = route.params?.vehicleId;
  const isNew = vehicleId === undefined;
  const vehicle = useVehicle(vehicleId);
  const isGarageEmpty = useVehicleList().length === 0;
  const [isFirstVehicle] = useState(isGarageEmpty);
  const { createVehicle, editVehicle, deleteVehicleAfterConfirmation } =
    useGarageActions();
  const [catalogueVehicle, setCatalogueVehicle] = useState(null);

  const showGarage = () =>
    navigation.popTo('Tabs', {
      screen: 'GarageTab',
      params: { screen: 'Garage', pop: true },
    });
  const form = useRecordForm({
    schema: vehicleFormSchema,
    initialValues: vehicle ?? NEW_VEHICLE,
    onSave: (values, changes) =>
      isNew ? createVehicle(values) : editVehicle(vehicle, changes),
    onClose: isNew ? showGarage : undefined,
  });

  function fillFromCatalogue(fields) {
    const texts = toInputValues(vehicleFormSchema, fields);
    Object.keys(fields).forEach(name =>
      form.methods.setValue(name, texts[name], {
        shouldDirty: true,
        shouldValidate: true,
      }),
    );
    setCatalogueVehicle(fields);
  }
  const openCatalogue = useCataloguePicker(fillFromCatalogue);
  const catalogueTexts = catalogueVehicle
    ? toInputValues(vehicleFormSchema, catalogueVehicle)
    : {};

  /** A typed range keeps its number, as the user may have meant the new unit. A catalogue range converts. */
  function convertCatalogueRange(fromUnit, toUnit) {
    if (form.methods.getValues('ratedRange') === catalogueTexts.ratedRange) {
      const ratedRange = Math.round(
        convertDistance(catalogueVehicle.ratedRange, fromUnit, toUnit),
      );
      form.methods.setValue('ratedRange', String(ratedRange));
      setCatalogueVehicle({
        ...catalogueVehicle,
        ratedRange,
        efficiency: ratedRange / catalogueVehicle.usableBatteryKwh,
      });
    }
  }

  return (
    <FormScreen
      form={form}
      title={isNew ? 'Add your EV' : 'Edit vehicle'}
      saveLabel="Save vehicle"
    >
      {isFirstVehicle && (
        <UnitChoices onDistanceUnitChange={convertCatalogueRange} />
      )}
      <RowGroup>
        <ListRow
          icon="car-search"
          tone="success"
          title="Find your EV"
          subtitle="Fill in the figures from over 1,600 cars"
          onPress={openCatalogue}
        />
      </RowGroup>
      <VehicleFields isNew={isNew} catalogueTexts={catalogueTexts} />
      {!isNew && (
        <Button
          variant="destructiveText"
          icon="delete-outline"
          label="Delete vehicle"
          onPress={() =>
            form.runAndClose(
              () => deleteVehicleAfterConfirmation(vehicle),
              showGarage,
            )
          }
        />
      )}
    </FormScreen>
  );
}
