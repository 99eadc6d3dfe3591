export const subscriptionRecords = {};
