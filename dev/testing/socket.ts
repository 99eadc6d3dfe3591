import { once } from "node:events";
import { addressOf, type Channel } from "@stomp/contract/realtime/channel";
import {
  REALTIME_PATH,
  type ClientMessage,
  type ServerMessage,
} from "@stomp/contract/realtime/messages";
import { onTestFinished, vi } from "vitest";
import WebSocket from "ws";

const WAITING = { timeout: 10_000, interval: 5 };

/** A socket to a test server, signed in with the token and closed when the test ends. */
export async function openSocket(
  server: { url: string },
  { accessToken }: { accessToken: string },
) {
  const socket = new WebSocket(server.url + REALTIME_PATH);
  onTestFinished(() => socket.terminate());
  const unread: (ServerMessage | { type: "closed" })[] = [];
  socket.on("message", (data) => unread.push(JSON.parse(String(data))));
  socket.on("close", () => unread.push({ type: "closed" }));
  const closeCode = new Promise<number>((resolve) => socket.on("close", resolve));
  await once(socket, "open");

  const send = (message: ClientMessage) => socket.send(JSON.stringify(message));
  const next = () => vi.waitUntil(() => unread.shift(), WAITING);
  send({ type: "signIn", accessToken });
  return {
    socket,
    closeCode,
    send,
    /** The oldest message that the test has not read yet. */
    next,
    /** Resolves to "subscribed" or "refused". */
    async subscribe(channel: Channel<unknown>, key: string) {
      send({ type: "subscribe", channel: addressOf(channel, key) });
      return (await next()).type;
    },
  };
}
