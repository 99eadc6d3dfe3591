import type { Activity, ActivityDetails } from "@stomp/contract/activities/schemas";
import { exertionOf } from "@stomp/rules/activities/exertion";
import {
  measuresOf,
  statusAfterEdit,
  territoryMetresOf,
  xpOf,
} from "@stomp/rules/activities/summary";
import type { Analysis } from "@stomp/rules/recording/analyser";
import { fadedBeforeMs } from "@stomp/rules/territory/shares";
import type { ServerContext } from "../../context";
import { readPhysiology } from "../../features/activities/physiology";
import { storeActivity } from "../../features/activities/queries";
import { claimCells } from "../../features/territory/claimCells";
import { hideEndpoints } from "../../features/territory/zones";
import type { Write } from "../../records/lastWrite";

export type ScoringContext = Pick<ServerContext, "db" | "clock" | "random">;

type Scoring = {
  userId: string;
  facts: ActivityDetails & Pick<Activity, "id" | "source" | "timeZone" | "day">;
  analysis: Analysis;
  before: Activity | null;
  write?: Write;
};

/** Puts an analysed activity on the map and stores its summary. */
export async function scoreActivity(
  { db, clock, random }: ScoringContext,
  { userId, facts, analysis, before, write }: Scoring,
): Promise<Activity> {
  const nowMs = clock.nowMs();
  const { endAtMs } = analysis;
  const exertion = exertionOf(analysis, facts, await readPhysiology(db, userId, facts.day));
  const measured = { ...facts, ...measuresOf(analysis, facts.sport), ...exertion };
  if (before) measured.status = statusAfterEdit(before, measured);

  // What has faded is on nobody's map, so it gets its zones only when it is shared.
  const endpoints = endAtMs >= fadedBeforeMs(nowMs) ? analysis.endpoints : [];
  const activeZones = await hideEndpoints(db, { userId, endpoints, random, nowMs });
  const cellMetres = territoryMetresOf(measured, analysis);
  const claim = { activityId: facts.id, userId, cellMetres, endAtMs, activeZones };
  const cells = await claimCells(db, claim, nowMs);

  const activity = { ...measured, cells, xp: xpOf(measured, cells) };
  await storeActivity(db, { userId, activity, write, nowMs });
  return activity;
}
