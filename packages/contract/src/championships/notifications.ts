import * as z from "zod";
import { id } from "../common";
import { defineNotification } from "../notifications/kind";
import { DECISIONS } from "./reviews";

const championship = z.object({ id, name: z.string() });

const event = z.enum(["started", "ended", "closed", "cancelled", "won", "claimed"]);
export type ChampionshipEvent = z.infer<typeof event>;

export const championshipChanged = defineNotification(
  "championshipChanged",
  championship.extend({ event }),
);

const task = z.enum(["review", "close"]);
export type OrganiserTask = z.infer<typeof task>;

export const organiserNeeded = defineNotification("organiserNeeded", championship.extend({ task }));

export const championshipAnnounced = defineNotification(
  "championshipAnnounced",
  championship.extend({ text: z.string() }),
);

export const entryChecked = defineNotification(
  "entryChecked",
  championship.extend({ state: z.enum(["flagged", ...DECISIONS]) }),
);

export const activityReviewed = defineNotification(
  "activityReviewed",
  z.object({ id, decision: z.enum(DECISIONS) }),
);

export const reviewRequested = defineNotification("reviewRequested", z.object({}));
