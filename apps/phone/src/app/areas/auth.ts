import { DevicesScreen } from "../../features/auth/DevicesScreen";
import { AddEmailSheet, EmailSignInScreen } from "../../features/auth/EmailSignInScreen";
import { SignInMethodsMenuRow, SignInMethodsScreen } from "../../features/auth/SignInMethodsScreen";
import { WelcomeScreen } from "../../features/auth/WelcomeScreen";
import type { Area } from "./area";

export const auth: Area = {
  screens: {
    Welcome: WelcomeScreen,
    EmailSignIn: EmailSignInScreen,
    SignInMethods: SignInMethodsScreen,
    Devices: DevicesScreen,
  },
  sheets: { AddEmail: AddEmailSheet },
  slots: { menuAccount: SignInMethodsMenuRow },
};
