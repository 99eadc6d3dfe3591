import {
  CLOSE_CODES,
  clientMessage,
  parseMessage,
  type ServerMessage,
} from "@stomp/contract/realtime/messages";
import { WebSocket } from "ws";
import type { Caller, ServerContext } from "../context";
import type { ChannelAccess } from "./channelAccess";
import type { Hub, Listener } from "./hub";
import { findOpenSessions } from "./openSessions";

const MAX_CHANNELS = 100;
const MAX_SOCKETS_PER_ATHLETE = 20;
const MAX_WAITING_STEPS = 2 * MAX_CHANNELS;
/** A reader that falls further behind is cut off. It catches up over HTTP when it is back. */
const MAX_UNSENT_BYTES = 256 * 1024;

export type RealtimeParts = {
  context: ServerContext;
  channels: ChannelAccess[];
  findCaller(accessToken: string): Promise<Caller | null>;
};

/** One phone's socket. Its messages and rechecks are handled one after another. */
export class Connection implements Listener {
  caller: Caller | null = null;
  readonly #socket: WebSocket;
  readonly #hub: Hub;
  readonly #parts: RealtimeParts;
  readonly #channels = new Set<string>();
  #lastStep = Promise.resolve();
  #waitingCount = 0;
  #recheckCount = 0;
  #hasAnswered = true;

  constructor(socket: WebSocket, hub: Hub, parts: RealtimeParts) {
    this.#socket = socket;
    this.#hub = hub;
    this.#parts = parts;
    socket.on("message", (data) => this.#inTurn(() => this.#handle(String(data))));
    // A socket that never signs in counts as silent, which ends it.
    socket.on("pong", () => (this.#hasAnswered = this.caller !== null));
    socket.on("ping", () => this.#cutOffIfBehind());
    socket.on("error", () => socket.terminate());
    socket.on("close", () => this.#leaveHub());
  }

  deliver(message: Buffer): void {
    this.#cutOffIfBehind();
    if (this.#isOpen) this.#socket.send(message, { binary: false });
  }

  recheck(onlyChannel?: string): void {
    this.#recheckCount++;
    const channels = onlyChannel ? [onlyChannel] : [...this.#channels];
    // Leaving first means that no event slips through while the database is being asked.
    for (const channel of channels) this.#hub.byChannel.remove(channel, this);
    this.#inTurn(async () => {
      if (!onlyChannel && !(await this.#isStillSignedIn())) return this.close("signedOut");
      for (const channel of channels)
        if (this.#channels.has(channel)) await this.#subscribe(channel);
    });
  }

  /** Ends a socket that has not answered since the last beat. */
  beat(): void {
    if (!this.#hasAnswered) return this.#socket.terminate();
    this.#hasAnswered = false;
    this.#socket.ping();
    this.#send({ type: "heartbeat" });
  }

  close(reason: keyof typeof CLOSE_CODES): void {
    this.#socket.close(CLOSE_CODES[reason], reason);
  }

  get #isOpen(): boolean {
    return this.#socket.readyState === WebSocket.OPEN;
  }

  #inTurn(step: () => Promise<void>): void {
    if (this.#waitingCount === MAX_WAITING_STEPS) return this.close("misuse");
    this.#waitingCount++;
    this.#lastStep = this.#lastStep
      .then(() => (this.#isOpen ? step() : undefined))
      .catch((error) => {
        this.#parts.context.logger.error({ error }, "socket failed");
        this.close("serverError");
      })
      .finally(() => this.#waitingCount--);
  }

  async #handle(text: string): Promise<void> {
    const message = parseMessage(clientMessage, text);
    if (!message) return this.close("misuse");
    if (message.type === "signIn") return this.#signIn(message.accessToken);
    if (message.type === "subscribe") return this.#subscribe(message.channel);
    this.#unsubscribe(message.channel);
  }

  async #signIn(accessToken: string): Promise<void> {
    if (this.caller) return this.close("misuse");
    const caller = await this.#parts.findCaller(accessToken);
    if (!caller) return this.close("signedOut");
    const { byAthlete } = this.#hub;
    if (byAthlete.list(caller.userId).length >= MAX_SOCKETS_PER_ATHLETE)
      return this.close("tryAgain");
    this.caller = caller;
    if (this.#isOpen) byAthlete.add(caller.userId, this);
  }

  async #isStillSignedIn(): Promise<boolean> {
    return (await findOpenSessions(this.#parts.context.db, [this.caller])).size > 0;
  }

  async #subscribe(channel: string): Promise<void> {
    if (!this.caller) return this.close("signedOut");
    const recheckCount = this.#recheckCount;
    this.#channels.add(channel);
    const isAllowed =
      this.#channels.size <= MAX_CHANNELS && (await this.#mayListen(this.caller, channel));
    // The answer may be older than a block that came while it was awaited.
    if (recheckCount !== this.#recheckCount) return this.#subscribe(channel);

    if (isAllowed && this.#isOpen) this.#hub.byChannel.add(channel, this);
    else this.#unsubscribe(channel);
    this.#send({ type: isAllowed ? "subscribed" : "refused", channel });
  }

  async #mayListen({ userId }: Caller, address: string): Promise<boolean> {
    const [name, key = ""] = address.split(":");
    const access = this.#parts.channels.find(({ channel }) => channel.name === name);
    return access ? access.mayListen(this.#parts.context, { userId, key }) : false;
  }

  #unsubscribe(channel: string): void {
    this.#channels.delete(channel);
    this.#hub.byChannel.remove(channel, this);
  }

  #leaveHub(): void {
    for (const channel of this.#channels) this.#unsubscribe(channel);
    if (this.caller) this.#hub.byAthlete.remove(this.caller.userId, this);
  }

  #send(message: ServerMessage): void {
    this.deliver(Buffer.from(JSON.stringify(message)));
  }

  #cutOffIfBehind(): void {
    if (this.#socket.bufferedAmount > MAX_UNSENT_BYTES) this.#socket.terminate();
  }
}
