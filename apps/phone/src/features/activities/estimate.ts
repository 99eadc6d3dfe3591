import type { Activity, ActivityDetails } from "@stomp/contract/activities/schemas";
import { measuresOf, territoryMetresOf, xpOf } from "@stomp/rules/activities/summary";
import { analyseTrack, type Analysis } from "@stomp/rules/recording/analyser";
import type { Track } from "@stomp/rules/recording/track";
import { estimateCells } from "@stomp/rules/territory/cellView";
import { countOutcomes } from "@stomp/rules/territory/shares";
import { dayInZone } from "@stomp/rules/time";
import type { Session } from "../../data/session";
import { readCellsByKey, type Cell } from "../territory/cellCache";
import { readActiveZones, withExpectedZones } from "../territory/zones";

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
  const measured = { ...facts, ...details, day, ...measuresOf(analysis, details.sport) };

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
export function estimateEdit(activity: Activity, track: Track): Activity {
  const measures = measuresOf(analyseTrack(track, activity.sport, activity.cuts), activity.sport);
  return { ...activity, ...measures, xp: xpOf(measures, activity.cells) };
}
