export const notificationsEndpoints = {};
