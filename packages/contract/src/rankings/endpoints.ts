export const rankingsEndpoints = {};
