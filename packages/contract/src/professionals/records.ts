export const professionalsRecords = {};
