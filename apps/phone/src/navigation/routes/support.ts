import type { TicketKind } from "@stomp/contract/support/schemas";

export type SupportRoutes = {
  Support: undefined;
  NewTicket: { kind: TicketKind };
  Ticket: { id: string };
  SupportInbox: undefined;
  InboxTicket: { id: string };
};
