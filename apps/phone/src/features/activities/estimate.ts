import { defaultShoePreference } from "@stomp/contract/activities/preferences";
import type { Activity, ActivityDetails } from "@stomp/contract/activities/schemas";
import { exertionOf } from "@stomp/rules/activities/exertion";
import { isRun } from "@stomp/rules/activities/sport";
import {
  measuresOf,
  statusAfterEdit,
  territoryMetresOf,
  xpOf,
} from "@stomp/rules/activities/summary";
import { analyseTrack, type Analysis } from "@stomp/rules/recording/analyser";
import type { Track } from "@stomp/rules/recording/track";
import { estimateCells } from "@stomp/rules/territory/cellView";
import { countOutcomes } from "@stomp/rules/territory/shares";
import { dayInZone } from "@stomp/rules/time";
import type { Session } from "../../data/session";
import { readCellsByKey, type Cell } from "../territory/cellCache";
import { readActiveZones, withExpectedZones } from "../territory/zones";
import { readPhysiology } from "./body/bodyData";

export type ActivityDraft = Pick<Activity, "id" | "source" | "timeZone"> & {
  details: ActivityDetails;
  track: Track;
};

export type Estimate = { activity: Activity; analysis: Analysis; crossedCells: Cell[] };

/** What the server will most likely make of an activity, by the same rules and the cached cells. */
export async function estimateActivity(
  session: Session,
  { details, track, ...facts }: ActivityDraft,
): Promise<Estimate> {
  const analysis = analyseTrack(track, details.sport, details.cuts);
  const day = dayInZone(track.startAtMs, facts.timeZone);
  const measured = {
    ...facts,
    ...withDefaultShoe(session, details),
    day,
    ...measuresOf(analysis, details.sport),
    ...exertionOf(analysis, details, await readPhysiology(session, day)),
  };

  const cellMetres = territoryMetresOf(measured, analysis);
  const known = {
    cells: await readCellsByKey(session, cellMetres.keys()),
    zones: withExpectedZones(await readActiveZones(session), analysis.endpoints),
  };
  const estimates = estimateCells(
    { cellMetres, endAtMs: analysis.endAtMs },
    known,
    session.device.clock.nowMs(),
  );
  const cells = countOutcomes(estimates.map(({ outcome }) => outcome));
  return {
    activity: { ...measured, cells, xp: xpOf(measured, cells) },
    analysis,
    crossedCells: estimates.map(({ cell }) => cell),
  };
}

/** Only the server knows which captures an edit keeps, so the cells stand until it has answered. */
export async function estimateEdit(
  session: Session,
  { before, changed: activity }: { before: Activity; changed: Activity },
  track: Track,
): Promise<Activity> {
  const analysis = analyseTrack(track, activity.sport, activity.cuts);
  const measures = measuresOf(analysis, activity.sport);
  measures.status = statusAfterEdit(before, { ...activity, ...measures });
  const exertion = exertionOf(analysis, activity, await readPhysiology(session, activity.day));
  return { ...activity, ...measures, ...exertion, xp: xpOf(measures, activity.cells) };
}

/** A run gets the default pair until the athlete has chosen another, or none. */
export function withDefaultShoe(
  { preferences }: Session,
  details: ActivityDetails,
): ActivityDetails {
  if (details.shoeId !== undefined || !isRun(details.sport)) return details;
  return { ...details, shoeId: preferences.get(defaultShoePreference) };
}
