export const liveEndpoints = {};
