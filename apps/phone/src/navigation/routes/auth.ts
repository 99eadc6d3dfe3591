export type AuthRoutes = {
  Welcome: undefined;
  EmailSignIn: undefined;
  SignInMethods: undefined;
  AddEmail: undefined;
  Devices: undefined;
};
