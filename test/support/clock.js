/** Screen tests run on fake timers that start at local noon of TEST_TODAY. */
export const TEST_TODAY = '2027-01-10';
export const TEST_NOW = new Date(`${TEST_TODAY}T12:00:00`);
