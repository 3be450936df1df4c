import { mapChanged } from '../utils/records';
import { convertDistance } from './units';

/** The fields of each collection that are stored in the user's distance unit. */
const DISTANCE_FIELDS = {
  vehicles: ['ratedRange', 'efficiency', 'odometer'],
  chargeSessions: ['odometer'],
  trips: ['distance'],
  maintenanceItems: ['intervalDistance', 'lastDoneOdometer'],
};

/** Converts the distances in a collection, unrounded. Records without a distance keep their identity. */
export function convertRecords(collectionName, records, fromUnit, toUnit) {
  const fieldNames = DISTANCE_FIELDS[collectionName];
  if (!fieldNames || fromUnit === toUnit) {
    return records;
  }
  return mapChanged(records, record => {
    const converted = convertFields(record, fieldNames, fromUnit, toUnit);
    if (collectionName !== 'maintenanceItems') {
      return converted;
    }
    const history = record.history.map(entry =>
      convertFields(entry, ['odometer'], fromUnit, toUnit),
    );
    return { ...converted, history };
  });
}

function convertFields(record, fieldNames, fromUnit, toUnit) {
  let result = record;
  for (const fieldName of fieldNames) {
    if (record[fieldName] !== null) {
      result = {
        ...result,
        [fieldName]: convertDistance(record[fieldName], fromUnit, toUnit),
      };
    }
  }
  return result;
}
