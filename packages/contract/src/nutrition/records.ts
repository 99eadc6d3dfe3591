export const nutritionRecords = {};
