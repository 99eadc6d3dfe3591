import type { TicketKind, TicketState } from "@stomp/contract/support/schemas";
import type { Flag } from "../columns";
import type { ExportRules } from "../exportRule";

export type SupportTables = {
  supportTicket: {
    id: string;
    userId: string;
    kind: TicketKind;
    state: TicketState;
    text: string;
    photoId: string | null;
    /** JSON, or null unless the athlete chose to attach them. */
    logs: string | null;
    createdAtMs: number;
    updatedAtMs: number;
  };
  supportMessage: {
    ticketId: string;
    id: string;
    position: number;
    isFromSupport: Flag;
    text: string;
    createdAtMs: number;
  };
};

export const supportExports: ExportRules<SupportTables> = {
  supportTicket: { ownedBy: ["userId"] },
  supportMessage: { through: { column: "ticketId", table: "supportTicket" } },
};
