import type { Ticket, TicketState, TicketSummary } from "@stomp/contract/support/schemas";
import type { Db } from "../../db/database";
import { newestFirstPage, type Page } from "../../db/paging";
import { notFound } from "../../http/errors";

export type OwnedTicket = Ticket & { userId: string };

export function listTickets(
  db: Db,
  filter: { userId: string } | { state: TicketState },
  cursor: string | undefined,
): Promise<Page<TicketSummary>> {
  const tickets = selectSummaries(db).where((row) =>
    "userId" in filter
      ? row("ticket.userId", "=", filter.userId)
      : row("ticket.state", "=", filter.state),
  );
  return newestFirstPage(tickets, { time: "ticket.updatedAtMs", id: "ticket.id" }, cursor);
}

export async function readOwnTicket(
  db: Db,
  userId: string,
  ticketId: string,
): Promise<OwnedTicket> {
  const ticket = await readTicket(db, ticketId);
  if (ticket.userId !== userId) throw notFound("ticket");
  return ticket;
}

export async function readTicket(db: Db, ticketId: string): Promise<OwnedTicket> {
  const ticket = await selectSummaries(db)
    .select(["ticket.userId", "ticket.photoId", "ticket.logs"])
    .where("ticket.id", "=", ticketId)
    .executeTakeFirstOrThrow(() => notFound("ticket"));
  const messages = await db
    .selectFrom("supportMessage")
    .selectAll()
    .where("ticketId", "=", ticketId)
    .orderBy("position")
    .execute();
  return {
    ...ticket,
    logs: JSON.parse(ticket.logs ?? "null"),
    messages: messages.map((row) => ({ ...row, isFromSupport: row.isFromSupport === 1 })),
  };
}

function selectSummaries(db: Db) {
  return db
    .selectFrom("supportTicket as ticket")
    .innerJoin("user", "user.id", "ticket.userId")
    .select(["ticket.id", "ticket.kind", "ticket.state", "ticket.text", "user.handle"])
    .select(["ticket.createdAtMs", "ticket.updatedAtMs"]);
}
