export const scheduleRecords = {};
