import type { SignedIn } from "@stomp/contract/auth/endpoints";
import type { StoreApi } from "zustand";
import { failureOf } from "./failure";
import { createApi, type Http } from "./http";

/** `hasEnded` means that the server no longer accepts the tokens. Local work goes on regardless. */
export type SignInState = SignedIn & { hasEnded: boolean };

export type SignedInHttp = { http: Http; renewAccessToken(): Promise<string> };

export function createSignedInHttp(http: Http, signIn: StoreApi<SignInState>): SignedInHttp {
  const api = createApi(http);
  let renewal: Promise<string> | null = null;

  async function renew(): Promise<string> {
    const { refreshToken } = signIn.getState();
    try {
      const { accessToken } = await api.auth.refresh({ refreshToken });
      signIn.setState({ accessToken });
      return accessToken;
    } catch (error) {
      const isCurrentToken = refreshToken === signIn.getState().refreshToken;
      if (failureOf(error).kind === "signedOut" && isCurrentToken)
        signIn.setState({ hasEnded: true });
      throw error;
    } finally {
      renewal = null;
    }
  }
  const renewAccessToken = () => (renewal ??= renew());

  return {
    renewAccessToken,
    async http(path, request) {
      const sendWith = (token: string) =>
        http(path, {
          ...request,
          headers: { ...request?.headers, authorization: `Bearer ${token}` },
        });
      const response = await sendWith(signIn.getState().accessToken);
      return response.status === 401 ? sendWith(await renewAccessToken()) : response;
    },
  };
}
