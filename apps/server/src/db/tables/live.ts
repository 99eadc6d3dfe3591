import type { Audience } from "@stomp/contract/live/schemas";
import type { Sport } from "@stomp/rules/activities/sport";
import type { Flag } from "../columns";
import type { ExportRules } from "../exportRule";

export type LiveShare = {
  /** The activity's, which is uploaded only after its finish. */
  id: string;
  userId: string;
  /** The sign-in of the phone that sends its points. */
  sessionId: string;
  sport: Sport;
  audienceKind: Audience["kind"];
  /** The event's, the championship's, or for friends the runner's own. */
  audienceId: string;
  /** Others cannot tell "hidden" from "ended". An ended row stays, so that its id stays taken. */
  state: "hidden" | "visible" | "ended";
  /** What to add to the phone's times to get the server's. */
  clockOffsetMs: number;
  /** On the phone's clock. It also advances inside private cells, so only the runner may see it. */
  receivedUntilMs: number;
  pointCount: number;
  /** When it last made its audience's map refresh. */
  announcedAtMs: number;
  expiresAtMs: number;
};

export type LiveTables = {
  liveShare: LiveShare;
  /** Only points outside private cells are stored. */
  livePoint: {
    shareId: string;
    sequence: number;
    lat: number;
    lon: number;
    t: number;
    isJoined: Flag;
  };
  liveWatcher: { shareId: string; userId: string; seenAtMs: number };
};

export const liveExports: ExportRules<LiveTables> = {
  liveShare: { ownedBy: ["userId"] },
  livePoint: { through: { column: "shareId", table: "liveShare" } },
  liveWatcher: { ownedBy: ["userId"], omit: ["shareId"] },
};
