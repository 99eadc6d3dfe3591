import { EmailSignInScreen } from "../../features/auth/EmailSignInScreen";
import { WelcomeScreen } from "../../features/auth/WelcomeScreen";
import type { Area } from "./area";

export const auth: Area = {
  screens: { Welcome: WelcomeScreen, EmailSignIn: EmailSignInScreen },
};
