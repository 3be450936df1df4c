import CALCULATORS from './calculators.json';

export function findCalculator(calculatorId) {
  return CALCULATORS.find(calculator => calculator.id === calculatorId);
}
