import type { SharedActivity } from "@stomp/contract/activities/schemas";
import { clippedTrackOf, type ClippedTrack } from "@stomp/rules/activities/clippedTrack";
import type { ServerContext } from "../../context";
import { hideEndpoints, readActiveZones } from "../territory/zones";
import { readAnalysedActivity, type OwnActivity } from "./queries";

/**
 * An activity as other eyes may see it. Call it inside a transaction: an old import gets the zones
 * over its start and finish here, when it is first shared.
 */
export async function shareActivity(
  { db, clock, random }: Pick<ServerContext, "db" | "clock" | "random">,
  { userId, id }: OwnActivity,
): Promise<SharedActivity & ClippedTrack> {
  const { activity, analysis } = await readAnalysedActivity(db, { userId, id });
  await hideEndpoints(db, { userId, endpoints: analysis.endpoints, random, nowMs: clock.nowMs() });
  const { sport, title, day } = activity;
  return {
    sport,
    title,
    day,
    ...clippedTrackOf(analysis, sport, await readActiveZones(db, userId)),
  };
}
