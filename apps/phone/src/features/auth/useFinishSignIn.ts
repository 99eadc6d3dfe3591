import type { SignedIn } from "@stomp/contract/auth/endpoints";
import { useAuth } from "../../data/hooks";
import { useAppNavigation } from "../../navigation/navigation";

export function useFinishSignIn(): (tokens: SignedIn) => Promise<void> {
  const auth = useAuth();
  const navigation = useAppNavigation();
  return async (tokens) => {
    // Any other sign-in replaces the navigator, and these screens with it.
    const isSameAccount = auth.state.getState().session?.userId === tokens.userId;
    await auth.signIn(tokens);
    if (isSameAccount) navigation.popTo("Tabs");
  };
}
