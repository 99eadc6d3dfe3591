import { SECOND_MS } from "@stomp/rules/time";
import * as z from "zod";

export const REALTIME_PATH = "/realtime";
export const HEARTBEAT_EVERY_MS = 25 * SECOND_MS;

/** The codes with which the server closes a socket. Only `signedOut` is our own. */
export const CLOSE_CODES = { signedOut: 4401, misuse: 1008, serverError: 1011, tryAgain: 1013 };

const channel = z.string().regex(/^[a-zA-Z]{1,32}:[\da-f-]{36}$/);

export const clientMessage = z.discriminatedUnion("type", [
  /** The first message. In the address, the token would end up in proxies' logs. */
  z.object({ type: z.literal("signIn"), accessToken: z.string().max(2000) }),
  z.object({ type: z.literal("subscribe"), channel }),
  z.object({ type: z.literal("unsubscribe"), channel }),
]);
export type ClientMessage = z.infer<typeof clientMessage>;

export const serverMessage = z.discriminatedUnion("type", [
  /** Sent beside the protocol's own pings, which an app cannot see. */
  z.object({ type: z.literal("heartbeat") }),
  /** Every event from now on arrives. It comes again when access has been checked again. */
  z.object({ type: z.literal("subscribed"), channel }),
  z.object({ type: z.literal("refused"), channel }),
  z.object({ type: z.literal("event"), channel, event: z.unknown() }),
]);
export type ServerMessage = z.infer<typeof serverMessage>;

/** Null for a text that is not such a message. */
export function parseMessage<Message>(schema: z.ZodType<Message>, text: string): Message | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
