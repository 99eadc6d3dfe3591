export const progressEndpoints = {};
