import type { ApiClient } from "@stomp/contract";
import type { SignedIn } from "@stomp/contract/auth/endpoints";
import { createStore, type StoreApi } from "zustand";
import type { Device } from "../device/device";
import { createApi, createHttp } from "./http";
import { oneAtATime } from "./oneAtATime";
import { openSession, type Session, type SessionPart } from "./session";

const TOKENS_KEY = "signIn";

export type AuthState =
  | { status: "opening" | "failed" | "signedOut"; session: null }
  | { status: "signedIn"; session: Session };

export type Auth = {
  state: StoreApi<AuthState>;
  /** For the endpoints that need no sign-in. */
  api: ApiClient;
  /** The session, opened from the stored sign-in if need be. It needs no network. */
  resume(): Promise<Session | null>;
  /** Signing in again to the same account keeps its session, recording and all. */
  signIn(tokens: SignedIn): Promise<void>;
  /** The account's database stays, with anything unsent, unless it is to be erased. */
  signOut(options?: { eraseData?: boolean }): Promise<void>;
};

export function createAuth(device: Device, parts: SessionPart[]): Auth {
  const state = createStore<AuthState>(() => ({ status: "opening", session: null }));
  const api = createApi(createHttp(device));
  const inTurn = oneAtATime();

  async function open(tokens: SignedIn): Promise<void> {
    state.setState({ status: "signedIn", session: await openSession(device, tokens, parts) });
  }

  async function close(session: Session, eraseData: boolean): Promise<void> {
    state.setState({ status: "signedOut", session: null });
    session.stop();
    await Promise.allSettled(parts.map((part) => part.signOut?.(session)));
    await (eraseData ? session.db.erase() : session.db.close());
  }

  async function resume(): Promise<Session | null> {
    const { status, session } = state.getState();
    if (status === "signedIn" || status === "signedOut") return session;
    try {
      const stored = await device.secureStore.read(TOKENS_KEY);
      if (stored) await open(JSON.parse(stored));
      else state.setState({ status: "signedOut", session: null });
    } catch (error) {
      console.error("The account's data could not be opened.", error);
      state.setState({ status: "failed", session: null });
    }
    return state.getState().session;
  }

  async function signIn({ userId, accessToken, refreshToken }: SignedIn): Promise<void> {
    const tokens = { userId, accessToken, refreshToken };
    await device.secureStore.write(TOKENS_KEY, JSON.stringify(tokens));
    const { session } = state.getState();
    if (session?.userId === userId) {
      session.signIn.setState({ ...tokens, hasEnded: false });
      void session.sync.run();
      void session.queryClient.invalidateQueries();
      return;
    }
    if (session) await close(session, false);
    await open(tokens);
  }

  async function signOut(eraseData: boolean): Promise<void> {
    const { session } = state.getState();
    if (!session) return;
    await device.secureStore.remove(TOKENS_KEY);
    // Offline the server cannot be told. The token is gone from the phone and lapses unused.
    api.auth.signOut({ refreshToken: session.signIn.getState().refreshToken }).catch(() => {});
    await close(session, eraseData);
  }

  return {
    state,
    api,
    resume: () => inTurn(resume),
    signIn: (tokens) => inTurn(() => signIn(tokens)),
    signOut: ({ eraseData = false } = {}) => inTurn(() => signOut(eraseData)),
  };
}
