export const storeEndpoints = {};
