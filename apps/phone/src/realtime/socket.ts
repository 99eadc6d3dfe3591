import {
  CLOSE_CODES,
  HEARTBEAT_EVERY_MS,
  parseMessage,
  REALTIME_PATH,
  serverMessage,
  type ClientMessage,
  type ServerMessage,
} from "@stomp/contract/realtime/messages";
import { SECOND_MS } from "@stomp/rules/time";
import type { Session } from "../data/session";
import { retryDelayMs } from "../data/sync";

const LONGEST_WAIT_MS = 30 * SECOND_MS;
/** A mobile network can drop a connection without telling either end. */
const LONGEST_SILENCE_MS = HEARTBEAT_EVERY_MS + 10 * SECOND_MS;

type SocketOwner = Pick<Session, "device" | "signIn" | "renewAccessToken">;
export type Socket = { send(message: ClientMessage): void; close(): void };

type SocketEvents = { onOpen(): void; onMessage(message: ServerMessage): void; onDrop(): void };

/** A signed-in socket that reconnects until it is closed. What is sent while it is down is dropped. */
export function keepSocketOpen(
  { device, signIn, renewAccessToken }: SocketOwner,
  events: SocketEvents,
): Socket {
  let socket: WebSocket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connect(): void {
    socket = device.openSocket(device.serverUrl.replace(/^http/, "ws") + REALTIME_PATH);
    setTimer(reconnectLater, LONGEST_SILENCE_MS);
    socket.onopen = () => {
      send({ type: "signIn", accessToken: signIn.getState().accessToken });
      events.onOpen();
    };
    socket.onmessage = ({ data }) => {
      setTimer(reconnectLater, LONGEST_SILENCE_MS);
      const message = parseMessage(serverMessage, String(data));
      // Only a socket that has lasted counts as recovered, or one that keeps failing would never wait.
      if (message?.type === "heartbeat") failureCount = 0;
      if (message) events.onMessage(message);
    };
    // A close follows every error.
    socket.onerror = () => {};
    socket.onclose = ({ code }) => {
      // If the renewal fails, the next attempt ends here again.
      if (code === CLOSE_CODES.signedOut) renewAccessToken().catch(() => {});
      reconnectLater();
    };
  }

  function reconnectLater(): void {
    close();
    const waitMs = Math.min(LONGEST_WAIT_MS, retryDelayMs(++failureCount));
    // After a server's restart, its phones must not all return at the same moment.
    setTimer(connect, (waitMs * (1 + Math.random())) / 2);
  }

  function close(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
    events.onDrop();
  }

  function send(message: ClientMessage): void {
    if (socket && socket.readyState === socket.OPEN) socket.send(JSON.stringify(message));
  }

  function setTimer(callback: () => void, afterMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, afterMs);
  }

  connect();
  return { send, close };
}
