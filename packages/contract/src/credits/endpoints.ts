export const creditsEndpoints = {};
