import { FormProvider } from 'react-hook-form';
import { CalculatorFields } from '../../components/calculators/CalculatorFields';
import { CalculatorLayout } from '../../components/calculators/CalculatorLayout';
import { CarSourceRow } from '../../components/calculators/CarSourceRow';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { findCalculator } from '../../content/calculators';
import { findSection } from '../../content/guide';
import { useCalculatorForm } from '../../hooks/useCalculatorForm';
import { useOpenSection } from '../../hooks/useOpenSection';
import { CALCULATOR_BY_ID } from './calculators';

export function CalculatorScreen({ route }) {
  const { calculatorId } = route.params;
  const { title, sectionId } = findCalculator(calculatorId);
  const { heading } = findSection(sectionId);
  const openSection = useOpenSection();
  const calculator = CALCULATOR_BY_ID[calculatorId];
  const form = useCalculatorForm(calculator.createRows);
  const hasVehicleFields = form.fields.some(
    field => field.source === 'vehicle',
  );

  const footer = (
    <>
      <RowGroup>
        <ListRow
          icon="book-open-page-variant"
          overline="In the guide"
          title={heading}
          onPress={() => openSection(sectionId)}
        />
      </RowGroup>
      <Button
        variant="text"
        icon="restore"
        label="Reset to garage values"
        onPress={form.resetToGarage}
      />
    </>
  );

  return (
    <FormProvider {...form.methods}>
      <Screen title={title}>
        <CalculatorLayout calculator={calculator} form={form} footer={footer}>
          {hasVehicleFields && <CarSourceRow form={form} />}
          <CalculatorFields form={form} />
        </CalculatorLayout>
      </Screen>
    </FormProvider>
  );
}
