export const routesEndpoints = {};
