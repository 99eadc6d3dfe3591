import { supportAnswered } from "@stomp/contract/support/notifications";
import type { NewMessage, NewTicket, Ticket, TicketState } from "@stomp/contract/support/schemas";
import { toFlag } from "../../db/columns";
import type { Db } from "../../db/database";
import { ApiError } from "../../http/errors";
import type { MediaUse } from "../../mediaUse";
import { notify } from "../../notifications/notify";
import { hasRole } from "../account/roles";
import { requireOwnMedia } from "../media/access";
import { readOwnTicket, readTicket, type OwnedTicket } from "./queries";

/** A ticket is read whole, so this bounds the reply. */
const MAX_MESSAGES = 100;

export async function createTicket(
  db: Db,
  userId: string,
  ticket: NewTicket,
  nowMs: number,
): Promise<Ticket> {
  await requireOwnMedia(db, userId, [ticket.photoId]);
  const logs = ticket.logs && JSON.stringify(ticket.logs);
  await db
    .insertInto("supportTicket")
    .values({ ...ticket, userId, logs, state: "open", createdAtMs: nowMs, updatedAtMs: nowMs })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return readOwnTicket(db, userId, ticket.id);
}

export async function addMessage(
  db: Db,
  ticket: OwnedTicket,
  { messageId, text, isFromSupport }: NewMessage & { isFromSupport: boolean },
  nowMs: number,
): Promise<Ticket> {
  const { id: ticketId, userId, kind, messages } = ticket;
  if (messages.some(({ id }) => id === messageId)) return ticket;
  if (messages.length >= MAX_MESSAGES) {
    throw new ApiError(422, "TICKET_FULL", `A ticket can hold ${MAX_MESSAGES} messages.`);
  }

  await db
    .insertInto("supportMessage")
    .values({
      ticketId,
      id: messageId,
      position: messages.length,
      isFromSupport: toFlag(isFromSupport),
      text,
      createdAtMs: nowMs,
    })
    .execute();
  if (isFromSupport) {
    const params = { ticketId, kind };
    await notify(db, supportAnswered, { userIds: [userId], params, groupKey: ticketId, nowMs });
  }
  return setTicketState(db, ticketId, isFromSupport ? "answered" : "open", nowMs);
}

export async function setTicketState(
  db: Db,
  ticketId: string,
  state: TicketState,
  nowMs: number,
): Promise<Ticket> {
  await db
    .updateTable("supportTicket")
    .set({ state, updatedAtMs: nowMs })
    .where("id", "=", ticketId)
    .execute();
  return readTicket(db, ticketId);
}

export const ticketScreenshots: MediaUse = {
  findUsed: (db, { ownerId }) => listScreenshotIds(db, ownerId),
  mayView: async (db, { mediaId, ownerId, viewerId }) =>
    (await listScreenshotIds(db, ownerId)).includes(mediaId) && hasRole(db, viewerId, "organiser"),
};

async function listScreenshotIds(db: Db, userId: string): Promise<(string | null)[]> {
  const tickets = await db
    .selectFrom("supportTicket")
    .select("photoId")
    .where("userId", "=", userId)
    .execute();
  return tickets.map(({ photoId }) => photoId);
}
