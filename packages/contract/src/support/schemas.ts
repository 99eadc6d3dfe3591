import * as z from "zod";
import { id, instantMs, text } from "../common";

export const MAX_LOG_ENTRIES = 100;
export const MAX_MESSAGE_LENGTH = 4000;

export const TICKET_KINDS = ["help", "bug"] as const;
export type TicketKind = (typeof TICKET_KINDS)[number];

/** An open ticket waits for support, and an answered one for the athlete. */
export const TICKET_STATES = ["open", "answered", "closed"] as const;
export type TicketState = (typeof TICKET_STATES)[number];

export const logEntry = z.object({
  atMs: instantMs,
  /** Names from the app's code. With no digits, it cannot hold a position, a weight or an id. */
  event: z.string().regex(/^[A-Za-z_. ]{1,120}$/),
});
export type LogEntry = z.infer<typeof logEntry>;

export const logs = z.object({
  build: text(200),
  unsentCount: z.int().min(0).max(1_000_000),
  entries: z.array(logEntry).max(MAX_LOG_ENTRIES),
});
export type Logs = z.infer<typeof logs>;

export const messageDraft = z.object({ text: text(MAX_MESSAGE_LENGTH).min(1) });

/** The phone chooses the id, so that sending again after a lost reply adds nothing. */
export const newTicket = messageDraft.extend({
  id,
  kind: z.enum(TICKET_KINDS),
  photoId: id.nullable().default(null),
  logs: logs.nullable().default(null),
});
export type NewTicket = z.infer<typeof newTicket>;

/** `id` is the ticket's. */
export const newMessage = messageDraft.extend({ id, messageId: id });
export type NewMessage = z.infer<typeof newMessage>;

export const ticketSummary = z.object({
  id,
  kind: z.enum(TICKET_KINDS),
  state: z.enum(TICKET_STATES),
  text: z.string(),
  /** Of the athlete who asked. */
  handle: z.string(),
  createdAtMs: instantMs,
  updatedAtMs: instantMs,
});
export type TicketSummary = z.infer<typeof ticketSummary>;

export const ticket = ticketSummary.extend({
  photoId: id.nullable(),
  logs: logs.nullable(),
  messages: z.array(
    z.object({ id, text: z.string(), isFromSupport: z.boolean(), createdAtMs: instantMs }),
  ),
});
export type Ticket = z.infer<typeof ticket>;
