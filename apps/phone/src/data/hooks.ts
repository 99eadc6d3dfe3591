import type { RecordKind } from "@stomp/contract/records";
import type { Preference } from "@stomp/contract/sync/preference";
import {
  keepPreviousData,
  focusManager,
  onlineManager,
  useMutation,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { createContext, use, useMemo, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import type { Auth } from "./auth";
import type { Topic } from "./localData";
import { listOutbox, OUTBOX } from "./outbox";
import {
  findRecord,
  listRecords,
  saveRecords,
  type RecordChange,
  type RecordFilter,
} from "./records";
import type { Session } from "./session";

export const AuthContext = createContext<Auth | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useAuth(): Auth {
  const auth = use(AuthContext);
  if (!auth) throw new Error("useAuth was called outside the app.");
  return auth;
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error("useSession was called while signed out.");
  return session;
}

/** Query and mutation options for every endpoint: `useQuery(api.account.get.queryOptions())`. */
export function useApi(): Session["queries"] {
  return useSession().queries;
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

type LocalQuery<Result> = {
  /** Unique to the query, with every input in it. */
  key: unknown[];
  topics: Topic[];
  read(session: Session): Promise<Result>;
  /** Shows the last result while one for a new key is read, as a growing list should. */
  keepsLastResult?: boolean;
};

/** Reads the phone's own database, and again after each change to one of the topics. */
export function useLocalQuery<Result>({
  key,
  topics,
  read,
  keepsLastResult,
}: LocalQuery<Result>): UseQueryResult<Result> {
  const session = useSession();
  return useQuery({
    queryKey: ["local", ...key],
    queryFn: () => read(session),
    meta: { topics },
    networkMode: "always",
    staleTime: Infinity,
    placeholderData: keepsLastResult ? keepPreviousData : undefined,
  });
}

export function useRecords<Kind extends RecordKind>(kind: Kind, filter: RecordFilter = {}) {
  return useLocalQuery({
    key: ["records", kind, filter],
    topics: [kind],
    read: ({ db }) => listRecords(db, kind, filter),
  });
}

export function useRecord<Kind extends RecordKind>(kind: Kind, id: string) {
  return useLocalQuery({
    key: ["record", kind, id],
    topics: [kind],
    read: ({ db }) => findRecord(db, kind, id),
  });
}

export function useSaveRecord() {
  const session = useSession();
  return useMutation({ mutationFn: (change: RecordChange) => saveRecords(session, [change]) });
}

export function useOutbox() {
  return useLocalQuery({ key: [OUTBOX], topics: [OUTBOX], read: ({ db }) => listOutbox(db) });
}

export function usePreference<Value>(
  preference: Preference<Value>,
): [Value, (value: Value) => void] {
  const { preferences } = useSession();
  const stored = useStore(preferences.stored, (all) => all[preference.name]);
  const save = useMutation({ mutationFn: (value: Value) => preferences.set(preference, value) });
  return [
    useMemo(() => preference.read(stored), [preference, stored]),
    (value) => save.mutate(value),
  ];
}
