export type AccountRoutes = {
  Consent: undefined;
  EditProfile: undefined;
  Settings: undefined;
  Privacy: undefined;
  PrivateZones: undefined;
  AddZone: undefined;
  AsOthersSee: undefined;
  DeleteAccount: undefined;
};
