export const paymentsEndpoints = {};
