import type { Server } from "node:http";
import { HEARTBEAT_EVERY_MS, REALTIME_PATH } from "@stomp/contract/realtime/messages";
import { WebSocketServer, type WebSocket } from "ws";
import { receiveBroadcasts } from "../db/broadcast";
import type { Db } from "../db/database";
import { Connection, type RealtimeParts } from "./connection";
import { createHub } from "./hub";
import { findOpenSessions } from "./openSessions";

const MAX_MESSAGE_BYTES = 4096;

type Realtime = {
  beat(): Promise<void>;
  stop(): Promise<void>;
};

export async function startRealtime(httpServer: Server, parts: RealtimeParts): Promise<Realtime> {
  const { db, logger } = parts.context;
  const sockets = new WebSocketServer({
    noServer: true,
    path: REALTIME_PATH,
    maxPayload: MAX_MESSAGE_BYTES,
  });
  const hub = createHub();
  const connections = new Set<Connection>();
  let hearsBroadcasts = true;

  const stopReceiving = await receiveBroadcasts(parts.context, {
    receive: hub.receive,
    setListening(isListening) {
      hearsBroadcasts = isListening;
      // A socket that misses events and blocks is worse than none: without one, phones poll.
      if (!isListening) for (const connection of connections) connection.close("tryAgain");
    },
  });

  function accept(socket: WebSocket): void {
    const connection = new Connection(socket, hub, parts);
    connections.add(connection);
    socket.on("close", () => connections.delete(connection));
    if (!hearsBroadcasts) connection.close("tryAgain");
  }
  httpServer.on("upgrade", (request, stream, head) =>
    sockets.handleUpgrade(request, stream, head, accept),
  );

  async function beat(): Promise<void> {
    for (const connection of connections) connection.beat();
    await closeSignedOut(db, [...connections]).catch((error) =>
      logger.warn({ error }, "sockets not checked"),
    );
  }
  const heartbeat = setInterval(beat, HEARTBEAT_EVERY_MS);

  async function stop(): Promise<void> {
    clearInterval(heartbeat);
    sockets.close();
    for (const socket of sockets.clients) socket.terminate();
    await stopReceiving();
  }
  return { beat, stop };
}

/** Catches the sessions that ended with no recheck, such as by an operator's command. */
async function closeSignedOut(db: Db, connections: Connection[]): Promise<void> {
  const signedIn = connections.filter(({ caller }) => caller);
  const openIds = await findOpenSessions(
    db,
    signedIn.map(({ caller }) => caller),
  );
  for (const connection of signedIn)
    if (!openIds.has(connection.caller!.sessionId)) connection.close("signedOut");
}
