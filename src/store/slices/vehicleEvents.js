/** Events that change the garage and the vehicle's logs in one transaction. */
import { createAction } from '@reduxjs/toolkit';

/** Payload: `{ vehicle, maintenanceItems }`. */
export const vehicleCreated = createAction('garage/vehicleCreated');

/** Payload: the vehicle ID. */
export const vehicleDeleted = createAction('garage/vehicleDeleted');
