export type AuthRoutes = {
  Welcome: undefined;
  EmailSignIn: undefined;
};
