import { NavigationContainerRefContext } from "@react-navigation/native";
import {
  logEntry,
  MAX_LOG_ENTRIES,
  type LogEntry,
  type Logs,
} from "@stomp/contract/support/schemas";
import { use, useEffect } from "react";
import { createStore, useStore } from "zustand";
import { failureOf, refusalCodeOf } from "../../data/failure";
import { useOutbox, useSession } from "../../data/hooks";
import { perSession, type Session } from "../../data/session";
import type { Unsubscribe } from "../../device/base";

// The log takes only names from the code: never a parameter, an input or an error's message.

/** Even to have opened one of these says something about the athlete's health. */
const PRIVATE_NAMES = /cycle|mood|emotion/i;

const entriesOf = perSession(() => createStore<LogEntry[]>(() => []));

/** Logs the connection, and each read or action that fails. */
export function startLog(session: Session): Unsubscribe {
  const { device, queryClient } = session;
  const subscriptions = [
    device.connectivity.subscribe((isOnline) => log(session, isOnline ? "online" : "offline")),
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== "updated" || event.action.type !== "error") return;
      logFailure(session, endpointOf(event.query.queryKey) ?? "read", event.action.error);
    }),
    queryClient.getMutationCache().subscribe((event) => {
      if (event.type !== "updated" || event.action.type !== "error") return;
      logFailure(
        session,
        endpointOf(event.mutation.options.mutationKey) ?? "action",
        event.action.error,
      );
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

export function ScreenLogger(): null {
  const session = useSession();
  const navigation = use(NavigationContainerRefContext);
  useEffect(
    () =>
      navigation?.addListener("state", () =>
        log(session, `screen ${navigation.getCurrentRoute()?.name}`),
      ),
    [navigation, session],
  );
  return null;
}

/** What a report would attach now. */
export function useLogs(): Logs {
  const session = useSession();
  const entries = useStore(entriesOf(session));
  const unsentCount = useOutbox().data?.length ?? 0;
  return { build: session.device.buildDescription, unsentCount, entries };
}

/** oRPC starts its keys with the endpoint's path in the contract. */
function endpointOf([path]: readonly unknown[] = []): string | null {
  return Array.isArray(path) ? path.join(".") : null;
}

function logFailure(session: Session, subject: string, error: unknown): void {
  log(session, `${subject} failed ${refusalCodeOf(error) ?? failureOf(error).kind}`);
}

function log(session: Session, event: string): void {
  const entry = logEntry.safeParse({ atMs: Math.round(session.device.clock.nowMs()), event });
  if (!entry.success || PRIVATE_NAMES.test(event)) return;
  entriesOf(session).setState((entries) => [...entries, entry.data].slice(-MAX_LOG_ENTRIES), true);
}
