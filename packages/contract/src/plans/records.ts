export const plansRecords = {};
