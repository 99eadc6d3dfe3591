import { plannedSession } from "@stomp/contract/plans/schemas";
import { GUIDE_START, nextCue, type GuideState } from "@stomp/rules/plans/guide";
import { stepsOf, type Step } from "@stomp/rules/plans/steps";
import * as z from "zod";
import { createStore } from "zustand/vanilla";
import { defineLocalValue } from "../../../data/localValues";
import { perSession, type Session } from "../../../data/session";
import type { Unsubscribe } from "../../../device/base";
import { wordingOf } from "../../../i18n/wording";
import { defineAttachment } from "../../recording/attachments";
import { speakCue } from "../../recording/cues";
import type { Progress } from "../../recording/progress";
import { recorderOf } from "../../recording/recorder";
import { spokenStepOf } from "./spokenStep";
import { guideTexts } from "./texts";

/** The plan session that a recording was started for. */
export const guidedSession = defineAttachment(
  "planSession",
  plannedSession.extend({ vdot: z.number().nullable() }),
);

type Place = { activityId: string; state: GuideState } | null;

const storedPlace = defineLocalValue<Place>("guidePlace", null);
export const guidePlaceOf = perSession(() => createStore<Place>(() => null));

/** Null for a recording that follows no session. */
export function guideOf(
  progress: Progress,
  place: Place,
): { steps: Step[]; state: GuideState } | null {
  const planned = guidedSession.readFrom(progress);
  if (!planned) return null;
  return {
    steps: stepsOf(planned, planned.vdot),
    state: place?.activityId === progress.activityId ? place.state : GUIDE_START,
  };
}

/** Speaks each step and each warning, also while the screen is locked. */
export async function guideRecordings(session: Session): Promise<Unsubscribe> {
  guidePlaceOf(session).setState(await storedPlace.read(session.db), true);
  return recorderOf(session).follow((progress) => {
    if (progress.status === "moving") guide(session, progress);
  });
}

function guide(session: Session, progress: Progress): void {
  const place = guidePlaceOf(session).getState();
  const current = guideOf(progress, place);
  if (!current) return;

  const { activityId } = progress;
  const hasBegun = place?.activityId === activityId;
  const next = hasBegun
    ? nextCue(current.steps, current.state, progress)
    : ({ cue: "nextStep", state: GUIDE_START } as const);
  if (!next) return;

  moveTo(session, { activityId, state: next.state });
  const wording = wordingOf(session);
  if (next.cue !== "nextStep") return speakCue(session, guideTexts[wording.language](next.cue));
  speakCue(session, spokenStepOf(current.steps[next.state.stepIndex], wording));
  if (hasBegun) void recorderOf(session).lap();
}

function moveTo(session: Session, place: Place): void {
  guidePlaceOf(session).setState(place, true);
  // On a full disk the guide goes on from memory. The recorder tells the athlete.
  session.db.transaction((sql) => storedPlace.write(sql, place)).catch(() => {});
}
