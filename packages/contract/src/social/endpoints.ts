export const socialEndpoints = {};
