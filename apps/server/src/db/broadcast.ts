import type { DialectAdapter } from "kysely";
import type { ServerContext } from "../context";
import type { Db } from "./database";
import { startPostgresRelay, type Receiver, type Relay } from "./postgresRelay";
import { afterCommit } from "./transaction";

/** A database and its transactions share one adapter, so any `db` leads to its server's relay. */
const relays = new WeakMap<DialectAdapter, Relay>();

/** Hands the receiver what any instance broadcasts, in order. Returns what stops it. */
export async function receiveBroadcasts(
  { db, settings, logger }: Pick<ServerContext, "db" | "settings" | "logger">,
  receiver: Receiver,
): Promise<() => Promise<void>> {
  const { databaseUrl } = settings;
  // On SQLite there is only this instance.
  const relay: Relay = databaseUrl
    ? await startPostgresRelay({ db, databaseUrl, logger }, receiver)
    : { send: receiver.receive, stop: async () => {} };
  relays.set(db.getExecutor().adapter, relay);
  return () => {
    relays.delete(db.getExecutor().adapter);
    return relay.stop();
  };
}

/** Sends one line of text once the transaction has committed. Outside a running server it does nothing. */
export function broadcast(db: Db, line: string): void {
  afterCommit(db, () => relays.get(db.getExecutor().adapter)?.send(line));
}
