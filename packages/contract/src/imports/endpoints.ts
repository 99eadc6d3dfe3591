export const importsEndpoints = {};
