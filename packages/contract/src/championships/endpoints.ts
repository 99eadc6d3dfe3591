export const championshipsEndpoints = {};
