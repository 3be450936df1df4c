import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { createFormatters } from '../domain/calculators/formatters';
import { createFormSchema, createPrefill } from '../domain/calculators/inputs';
import { useSettings } from './useSettings';
import { useActiveVehicle } from './useVehicle';

/**
 * The state of a calculator's form. It reads the garage and the settings on mount, and never writes
 * to them.
 *
 * @param createRows `(settings)`, returning the rows of the form, each an array of fields.
 */
export function useCalculatorForm(createRows) {
  const currentSettings = useSettings();
  const activeVehicle = useActiveVehicle();
  const [definition] = useState(() =>
    defineForm(createRows, currentSettings, activeVehicle),
  );
  const { fields, schema, settings, garageVehicle } = definition;

  const [garagePrefill] = useState(() =>
    createPrefill(definition, { vehicle: garageVehicle, settings }),
  );
  const [catalogueChoice, setCatalogueChoice] = useState(null);
  const methods = useForm({
    defaultValues: garagePrefill.inputs,
    resolver: yupResolver(schema),
    mode: 'onTouched',
  });
  const { subscribe, getFieldState, trigger } = methods;

  // 'onTouched' skips validation until the first blur, which would leave a dependent error stale.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name }) {
          fields
            .find(field => field.name === name)
            ?.dependentFields?.filter(each => getFieldState(each).invalid)
            .forEach(each => trigger(each));
        },
      }),
    [fields, getFieldState, subscribe, trigger],
  );

  /** Replaces every vehicle field, so that those the catalogue lacks become blank. Other inputs stay. */
  function applyCatalogueCar(car) {
    const prefill = createPrefill(definition, { vehicle: car, settings });
    const inputs = methods.getValues();
    setCatalogueChoice({ car, prefill });
    methods.reset(
      Object.fromEntries(
        fields.map(({ name, source }) => [
          name,
          source === 'vehicle' ? prefill.inputs[name] : inputs[name],
        ]),
      ),
    );
  }

  function resetToGarage() {
    setCatalogueChoice(null);
    methods.reset(garagePrefill.inputs);
  }

  return {
    ...definition,
    methods,
    prefill: catalogueChoice?.prefill ?? garagePrefill,
    catalogueCar: catalogueChoice?.car,
    applyCatalogueCar,
    resetToGarage,
  };
}

function defineForm(createRows, settings, garageVehicle) {
  const rows = createRows(settings);
  const fields = rows.flat();
  return {
    rows,
    fields,
    schema: createFormSchema(fields),
    format: createFormatters(settings),
    settings,
    garageVehicle,
  };
}
