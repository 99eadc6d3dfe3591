import { setTimeout as sleep } from "node:timers/promises";
import { SECOND_MS } from "@stomp/rules/time";
import { sql } from "kysely";
import pg from "pg";
import type { Logger } from "pino";
import type { Db } from "./database";

const TOPIC = "stomp_broadcast";
/** A payload must stay under 8,000 bytes. */
const PIECES = /.{1,7900}/g;
const RECONNECT_AFTER_MS = SECOND_MS;
/** A connection that only listens would never notice a network that has gone silent. */
const PROBE_EVERY_MS = 15 * SECOND_MS;

export type Relay = { send(line: string): void; stop(): Promise<void> };

export type Receiver = {
  receive(line: string): void;
  /** While it is false, broadcasts are being missed. */
  setListening(isListening: boolean): void;
};

type RelayContext = { db: Db; databaseUrl: string; logger: Logger };

export async function startPostgresRelay(
  context: RelayContext,
  receiver: Receiver,
): Promise<Relay> {
  const stopListening = await keepListening(context, receiver);
  const waiting: string[] = [];
  let sending = Promise.resolve();

  async function sendWaiting(): Promise<void> {
    await notifyInPieces(context.db, waiting.splice(0)).catch((error) =>
      context.logger.warn({ error }, "broadcast lost"),
    );
  }

  return {
    send(line) {
      waiting.push(line);
      // One statement at a time keeps the order. Lines that come meanwhile share the next.
      if (waiting.length === 1) sending = sending.then(sendWaiting);
    },
    async stop() {
      await sending;
      await stopListening();
    },
  };
}

/** PostgreSQL delivers one statement's notifications together and in order. Each says how many follow. */
async function notifyInPieces(db: Db, lines: string[]): Promise<void> {
  const pieces = Buffer.from(lines.join("\n")).toString("base64").match(PIECES) ?? [];
  const payloads = pieces.map((piece, index) => `${pieces.length - 1 - index}:${piece}`);
  await sql`select pg_notify(${TOPIC}, payload) from unnest(${payloads}::text[]) as payload`.execute(
    db,
  );
}

function joinPieces(receiver: Receiver): (notification: pg.Notification) => void {
  const pieces: string[] = [];
  return ({ payload = "" }) => {
    const [followingCount, piece = ""] = payload.split(":");
    pieces.push(piece);
    if (followingCount !== "0") return;
    const lines = Buffer.from(pieces.splice(0).join(""), "base64").toString().split("\n");
    for (const line of lines) receiver.receive(line);
  };
}

async function keepListening(
  context: RelayContext,
  receiver: Receiver,
): Promise<() => Promise<void>> {
  let connection = await listen(context, receiver);
  let isStopped = false;

  async function reconnectUntilStopped(): Promise<void> {
    while (!isStopped) {
      await connection.ended;
      if (isStopped) return;
      receiver.setListening(false);
      await sleep(RECONNECT_AFTER_MS);
      try {
        connection = await listen(context, receiver);
        receiver.setListening(true);
      } catch (error) {
        context.logger.warn({ error }, "broadcast connection refused");
      }
    }
    await connection.client.end();
  }

  const reconnecting = reconnectUntilStopped();
  return async () => {
    isStopped = true;
    await Promise.all([connection.client.end(), reconnecting]);
  };
}

async function listen({ databaseUrl, logger }: RelayContext, receiver: Receiver) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    application_name: TOPIC,
    connectionTimeoutMillis: PROBE_EVERY_MS,
    query_timeout: PROBE_EVERY_MS,
  });
  const ended = new Promise<void>((resolve) => client.once("end", resolve));
  client.on("error", (error) => logger.warn({ error }, "broadcast connection lost"));
  client.on("notification", joinPieces(receiver));
  try {
    await client.connect();
    await client.query(`listen ${TOPIC}`);
  } catch (error) {
    await client.end();
    throw error;
  }
  const probe = setInterval(
    () => client.query("select 1").catch(() => client.end()),
    PROBE_EVERY_MS,
  );
  return { client, ended: ended.finally(() => clearInterval(probe)) };
}
