import type { SignedIn } from "@stomp/contract/auth/endpoints";
import { refreshSession } from "@stomp/server/features/auth/sessions";
import type { RunningServer } from "@stomp/server/server";

/** Fetches as an athlete. The access token is renewed each time, since the clock may have been moved. */
export function signedInFetch({ context }: RunningServer, { refreshToken, accessToken }: SignedIn) {
  return async (request: Request): Promise<Response> => {
    const token = await refreshSession(context, refreshToken).catch(() => accessToken);
    request.headers.set("authorization", `Bearer ${token}`);
    return fetch(request);
  };
}
