/** A backup is a file that anyone can edit, so a restore re-establishes what the reducers maintain. */
import { sortByDate } from '../../utils/records';
import { RECORD_SHAPES } from '../recordShapes';
import { mapItems, runToCompletion } from '../transfer/steps';

/** The collections that hold at most one record for each value of a field. */
const UNIQUE_FIELDS = {
  readingProgress: 'chapterId',
  bookmarks: 'sectionId',
  roadmapChecks: 'stepId',
  achievements: 'id',
};

/** Steps that return `records` with unique keys, in their stored order and with derived fields set. */
export function* restoreInvariants(collectionName, records) {
  const uniqueField = UNIQUE_FIELDS[collectionName];
  const distinctRecords = uniqueField
    ? removeRepeats(records, uniqueField)
    : records;
  if (!('id' in RECORD_SHAPES[collectionName])) {
    return distinctRecords;
  }

  const uniqueRecords = yield* makeIdsUnique(distinctRecords);
  switch (collectionName) {
    case 'vehicles':
      return activateOneVehicle(uniqueRecords);
    case 'chargeSessions':
    case 'trips':
      return sortByDate(uniqueRecords);
    case 'maintenanceItems':
      return uniqueRecords.map(deriveLastService);
    default:
      return uniqueRecords;
  }
}

function removeRepeats(records, fieldName) {
  const recordByKey = new Map();
  records.forEach(record => {
    if (!recordByKey.has(record[fieldName])) {
      recordByKey.set(record[fieldName], record);
    }
  });
  return [...recordByKey.values()];
}

/** Gives a repeated ID a numeric suffix, so that no record is lost. */
function makeIdsUnique(records) {
  const usedIds = new Set();
  let suffix = 0;
  return mapItems(records, record => {
    let { id } = record;
    while (usedIds.has(id)) {
      suffix += 1;
      id = `${record.id}-${suffix}`;
    }
    usedIds.add(id);
    return id === record.id ? record : { ...record, id };
  });
}

function activateOneVehicle(vehicles) {
  const activeVehicle =
    vehicles.find(vehicle => vehicle.isActive) ?? vehicles.at(-1);
  return vehicles.map(vehicle => ({
    ...vehicle,
    isActive: vehicle === activeVehicle,
  }));
}

function deriveLastService(item) {
  const history = sortByDate(runToCompletion(makeIdsUnique(item.history)));
  return {
    ...item,
    history,
    lastDoneDate: history[0]?.date ?? null,
    lastDoneOdometer: history[0]?.odometer ?? null,
  };
}
