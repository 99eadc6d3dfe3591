export const subscriptionEndpoints = {};
