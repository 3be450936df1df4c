import { useStore } from 'react-redux';
import { getGasCostPerKwh } from '../domain/chargeTotals';
import { selectChargeSessions } from '../store/selectors/dataSelectors';
import { pastSavingsRecalculated } from '../store/slices/chargeSessionsSlice';
import { formatCount } from '../utils/formatNumber';
import { useConfirm } from './useConfirm';

/**
 * Returns a function that asks whether the new figures in `vehicles` and `settings` also apply to
 * those vehicles' past sessions. It resolves to the actions to commit with the change, if any.
 */
export function usePastSavingsPrompt() {
  const store = useStore();
  const confirm = useConfirm();

  return async function promptForPastSavings(vehicles, settings) {
    const gasCostByVehicleId = Object.fromEntries(
      vehicles.map(vehicle => [
        vehicle.id,
        getGasCostPerKwh(vehicle, settings),
      ]),
    );
    const sessionCount = selectChargeSessions(store.getState()).filter(
      session => session.vehicleId in gasCostByVehicleId,
    ).length;
    const isAccepted =
      sessionCount > 0 &&
      (await confirm({
        title: 'Update past savings too?',
        message: `Savings against gas for your ${formatCount(sessionCount, 'past session')} use the figures from when you logged them. Update them only if those figures were wrong.`,
        confirmLabel: 'Update past sessions',
        cancelLabel: 'Only from now on',
      }));
    return isAccepted ? [pastSavingsRecalculated(gasCostByVehicleId)] : [];
  };
}
