import { addressOf, type Channel } from "@stomp/contract/realtime/channel";
import type { ServerMessage } from "@stomp/contract/realtime/messages";
import { createGroups } from "@stomp/rules/groups";
import { SECOND_MS } from "@stomp/rules/time";
import { perSession, type Session } from "../data/session";
import type { Unsubscribe } from "../device/base";
import { keepSocketOpen, type Socket } from "./socket";
import { whileActive } from "./whileActive";

const POLL_EVERY_MS = 15 * SECOND_MS;

export type ChannelListener<Event> = {
  onEvent(event: Event): unknown;
  /**
   * Fetches the present state over HTTP, since missed events are never sent again. It is called
   * each time the subscription starts, and every 15 s while the socket is down.
   */
  catchUp(): unknown;
  /** The athlete may not listen, or no longer. Unless it is given, `catchUp` is called to find that out. */
  onRefused?(): unknown;
};

type Realtime = {
  subscribe<Event>(
    channel: Channel<Event>,
    key: string,
    listener: ChannelListener<Event>,
  ): Unsubscribe;
  /** Keeps one socket open for all channels while the app is on screen and online. */
  start(): Unsubscribe;
};

export const realtimeOf = perSession(createRealtime);

function createRealtime(session: Session): Realtime {
  const listeners = createGroups<ChannelListener<unknown>>();
  /** The channels that the present socket has accepted or refused. The others are polled. */
  const answered = new Set<string>();
  let socket: Socket | null = null;

  function receive(message: ServerMessage): void {
    if (message.type === "heartbeat") return;
    answered.add(message.channel);
    for (const { onEvent, catchUp, onRefused = catchUp } of listeners.list(message.channel)) {
      if (message.type === "event") onEvent(message.event);
      else if (message.type === "subscribed") catchUp();
      else onRefused();
    }
  }

  function poll(): void {
    const unanswered = listeners.names().filter((channel) => !answered.has(channel));
    for (const listener of unanswered.flatMap(listeners.list)) listener.catchUp();
  }

  function askFor(channel: string): void {
    socket?.send({ type: "subscribe", channel });
  }

  function connect(): Unsubscribe {
    socket = keepSocketOpen(session, {
      onOpen: () => listeners.names().forEach(askFor),
      onMessage: receive,
      onDrop: () => answered.clear(),
    });
    const polling = setInterval(poll, POLL_EVERY_MS);
    return () => {
      clearInterval(polling);
      socket?.close();
    };
  }

  function listen(channel: string, listener: ChannelListener<unknown>): Unsubscribe {
    listeners.add(channel, listener);
    askFor(channel);
    return () => {
      listeners.remove(channel, listener);
      if (listeners.list(channel).length === 0) socket?.send({ type: "unsubscribe", channel });
    };
  }

  return {
    subscribe: (channel, key, listener) =>
      listen(addressOf(channel, key), parsing(channel, listener)),
    start: () => whileActive(session, connect),
  };
}

/** A newer server may send an event that this version of the app cannot read. */
function parsing<Event>(
  channel: Channel<Event>,
  listener: ChannelListener<Event>,
): ChannelListener<unknown> {
  return {
    ...listener,
    onEvent(sent) {
      const event = channel.event.safeParse(sent);
      return event.success ? listener.onEvent(event.data) : listener.catchUp();
    },
  };
}
