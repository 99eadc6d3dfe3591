import type { Decision } from "@stomp/contract/championships/reviews";
import type { ChampionshipDraft, Submission } from "@stomp/contract/championships/schemas";
import type { ChampionshipState, EntryState } from "@stomp/rules/championships/championship";
import type { Generated } from "kysely";
import type { Flag } from "../columns";
import type { ExportRules } from "../exportRule";

export type ChampionshipsTables = {
  team: { id: string; name: string; inviteCode: string };
  /** `position` rises in the order of joining. The lowest is the captain's. */
  teamMember: { id: string; teamId: string; userId: string; position: number };
  championship: Omit<ChampionshipDraft, "sports" | "needsPhoto"> & {
    organiserId: string | null;
    /** The last state that entrants were told of. `stateAt` gives the present one. */
    state: ChampionshipState;
    /** A JSON list. */
    sports: string;
    needsPhoto: Flag;
    currency: string;
  };
  announcement: { id: string; championshipId: string; text: string; atMs: number };
  championshipEntry: {
    id: string;
    championshipId: string;
    userId: string;
    /** The team that it was made for, whichever the athlete is in now. */
    teamId: string | null;
    state: EntryState;
    reservedAtMs: number;
    /** Metres, cells or percent, by the championship's kind. */
    score: Generated<number>;
    /** Whether it has had its final check since it last changed. */
    isChecked: Generated<Flag>;
    heightCm: number | null;
    proofCode: string | null;
    proofCodeExpiresAtMs: Generated<number>;
  };
  submission: Submission & { entryId: string; photoDigest: string | null; isPhotoReused: Flag };
  /** The standings as closing froze them. A row is an athlete's or a team's, and outlives both. */
  championshipResult: {
    championshipId: string;
    position: number;
    place: number;
    score: number;
    userId: string | null;
    teamId: string | null;
    teamName: string | null;
  };
  prizeClaim: { entryId: string; place: number; text: string; atMs: number };
  /** Of either an entry or an activity. It waits in the queue while it has no decision. */
  review: {
    id: string;
    userId: string;
    entryId: string | null;
    activityId: string | null;
    /** Counts the reviews of one entry or activity. */
    round: number;
    /** A JSON list of the flags that are to be decided. */
    flags: string;
    isAppeal: Flag;
    plea: string | null;
    openedAtMs: number;
    decision: Decision | null;
    note: string | null;
    moderatorId: string | null;
    decidedAtMs: number | null;
  };
};

export const championshipsExports: ExportRules<ChampionshipsTables> = {
  team: { notExported: "A team belongs to none of its members." },
  teamMember: { ownedBy: ["userId"] },
  championship: { ownedBy: ["organiserId"] },
  announcement: { through: { column: "championshipId", table: "championship" } },
  championshipEntry: { ownedBy: ["userId"] },
  submission: { through: { column: "entryId", table: "championshipEntry" } },
  championshipResult: { ownedBy: ["userId"] },
  prizeClaim: { through: { column: "entryId", table: "championshipEntry" } },
  review: { ownedBy: ["userId"], omit: ["moderatorId"] },
};
