export type AccountRoutes = {
  Consent: undefined;
};
