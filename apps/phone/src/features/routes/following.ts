import { hapticsPreference } from "@stomp/contract/account/preferences";
import { decodeSketch } from "@stomp/rules/activities/sketch";
import { checkCourse, NOT_ON_A_COURSE } from "@stomp/rules/routes/offCourse";
import * as z from "zod";
import { createStore } from "zustand";
import { perSession, type Session } from "../../data/session";
import type { Unsubscribe } from "../../device/base";
import { wordingOf } from "../../i18n/wording";
import { defineAttachment } from "../recording/attachments";
import { speakCue } from "../recording/cues";
import { recorderOf } from "../recording/recorder";
import { routeTexts } from "./texts";

const CUE_HAPTICS = { offCourse: "warning", backOnCourse: "success" } as const;

export const followedSketch = defineAttachment("route", z.array(z.string()));

export const courseCheckOf = perSession(() => createStore(() => NOT_ON_A_COURSE));

/** It lives outside the screens, so that the cue also comes from a locked phone. */
export function watchCourse(session: Session): Unsubscribe {
  const courseCheck = courseCheckOf(session);
  return recorderOf(session).follow((progress, earlier) => {
    if (progress.activityId !== earlier?.activityId) courseCheck.setState(NOT_ON_A_COURSE);
    const sketch = followedSketch.readFrom(progress);
    if (!sketch || !progress.fix || progress.fix === earlier?.fix) return;

    const before = courseCheck.getState();
    const after = checkCourse(before, progress.fix, decodeSketch(sketch));
    courseCheck.setState(after);
    if (after.status === before.status) return;
    if (after.status === "offCourse") giveCue(session, "offCourse");
    if (before.status === "offCourse") giveCue(session, "backOnCourse");
  });
}

function giveCue(session: Session, cue: keyof typeof CUE_HAPTICS): void {
  if (session.preferences.get(hapticsPreference)) session.device.haptics.play(CUE_HAPTICS[cue]);
  speakCue(session, routeTexts[wordingOf(session).language](cue));
}
