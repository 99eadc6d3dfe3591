import { createTanstackQueryUtils, type RouterUtils } from "@orpc/tanstack-query";
import type { ApiClient } from "@stomp/contract";
import type { SignedIn } from "@stomp/contract/auth/endpoints";
import type { QueryClient } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand";
import type { Unsubscribe } from "../device/base";
import type { Device } from "../device/device";
import type { LocalDb } from "../device/localDb";
import { exchange, type Senders } from "./exchange";
import { createApi, createHttp } from "./http";
import { createLocalData, type LocalData } from "./localData";
import { defineLocalValue } from "./localValues";
import { dataMigrations, migrate, type Migrations } from "./migrate";
import { OUTBOX } from "./outbox";
import { loadPreferences, type Preferences } from "./preferences";
import { createQueryClient, refreshLocalQueries } from "./queryClient";
import { createSignedInHttp, type SignedInHttp, type SignInState } from "./signedInHttp";
import { createSync, type Sync } from "./sync";

const storedWriterId = defineLocalValue<string | null>("writerId", null);

/** Everything that belongs to the signed-in account. It lives outside React. */
export type Session = LocalData &
  SignedInHttp & {
    userId: string;
    /** Names this database in the edits that it sends. */
    writerId: string;
    device: Device;
    signIn: StoreApi<SignInState>;
    api: ApiClient;
    queries: RouterUtils<ApiClient>;
    queryClient: QueryClient;
    preferences: Preferences;
    sync: Sync;
    /** Ends the work that the session does by itself. */
    stop(): void;
  };

/** What one area adds to every session. */
export type SessionPart = {
  migrations?: Migrations;
  senders?: Senders<Session>;
  /** Runs before the first screen, also on a locked phone, so it must not wait for the network. */
  start?(session: Session): Unsubscribe | void | Promise<Unsubscribe | void>;
  /** Clears what the account has left outside its database, such as reminders. */
  signOut?(session: Session): Promise<unknown>;
};

export async function openSession(
  device: Device,
  tokens: SignedIn,
  parts: SessionPart[],
): Promise<Session> {
  const db = await device.openDatabase(`stomp-${tokens.userId}.db`);
  await migrate(db, Object.assign({}, dataMigrations, ...parts.map((part) => part.migrations)));

  const data = { ...createLocalData(db), device };
  const signIn = createStore<SignInState>(() => ({ ...tokens, hasEnded: false }));
  const signedInHttp = createSignedInHttp(createHttp(device), signIn);
  const api = createApi(signedInHttp.http);
  const senders: Senders<Session> = Object.assign({}, ...parts.map((part) => part.senders));
  const stops: (Unsubscribe | void)[] = [];

  const session: Session = {
    ...data,
    ...signedInHttp,
    userId: tokens.userId,
    writerId: await ensureWriterId(db, device),
    signIn,
    api,
    queries: createTanstackQueryUtils(api),
    queryClient: createQueryClient(),
    preferences: await loadPreferences(data),
    sync: createSync(device, () => exchange(session, senders)),
    stop() {
      session.sync.stop();
      for (const stop of stops) stop?.();
      session.queryClient.clear();
    },
  };

  session.onChange((topics) => {
    if (topics.includes(OUTBOX)) void session.sync.run();
    return refreshLocalQueries(session.queryClient, topics);
  });
  stops.push(...(await Promise.all(parts.map((part) => part.start?.(session)))));
  session.sync.start();
  return session;
}

/** Gives each session its own long-lived object, made when it is first asked for. */
export function perSession<Value>(
  create: (session: Session) => Value,
): (session: Session) => Value {
  const values = new WeakMap<Session, Value>();
  return (session) => {
    if (!values.has(session)) values.set(session, create(session));
    return values.get(session)!;
  };
}

async function ensureWriterId(db: LocalDb, device: Pick<Device, "newId">): Promise<string> {
  const stored = await storedWriterId.read(db);
  if (stored) return stored;
  const writerId = device.newId();
  await db.transaction((sql) => storedWriterId.write(sql, writerId));
  return writerId;
}
