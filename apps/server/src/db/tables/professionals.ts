import type {
  Application,
  LinkState,
  Side,
  Slot,
  TaskDetails,
} from "@stomp/contract/professionals/schemas";
import type { Generated } from "kysely";
import type { Flag } from "../columns";
import type { ExportRules } from "../exportRule";

export type ProfessionalsTables = {
  /** An application. It is a public profile while its author has the role. */
  professional: Application & { userId: string; isWaiting: Flag; appliedAtMs: number };
  proLink: {
    id: string;
    proId: string;
    clientId: string;
    state: LinkState;
    askedBy: Side;
    /** The categories, as a JSON list. */
    shared: string;
    changedAtMs: number;
  };
  /** Consent to one version of one of the client's records. No later write has that version. */
  sharedEntry: { linkId: string; version: number };
  /** It is done while the client has a `taskMark` record of the same id. */
  proTask: TaskDetails & { id: string; linkId: string };
  /** Only a slot that was booked as offered reopens: any other's place may be meant for one client. */
  agendaSlot: Slot & { proId: string; reopens: Generated<Flag> };
  /** `orderMs` sorts by day, and within a day by the time of writing. */
  careNote: { id: string; linkId: string; day: string; text: string; orderMs: number };
  careAttachment: { noteId: string; position: number; mediaId: string };
};

const throughLink = { through: { column: "linkId", table: "proLink" } } as const;

export const professionalsExports: ExportRules<ProfessionalsTables> = {
  professional: { ownedBy: ["userId"] },
  // Only to the client, or a professional's export would open the files of links that have ended.
  proLink: { ownedBy: ["clientId"], mask: ["proId"] },
  sharedEntry: throughLink,
  proTask: throughLink,
  agendaSlot: { ownedBy: ["proId"], omit: ["linkId"] },
  careNote: throughLink,
  careAttachment: { through: { column: "noteId", table: "careNote" } },
};
