export const professionalsEndpoints = {};
