import { hapticsPreference } from "@stomp/contract/account/preferences";
import { voiceCuesPreference } from "@stomp/contract/recording/preferences";
import { isRide } from "@stomp/rules/activities/sport";
import { oneAtATime } from "../../data/oneAtATime";
import { perSession, type Session } from "../../data/session";
import type { HapticKind, Unsubscribe } from "../../device/base";
import { wordingOf, type Wording } from "../../i18n/wording";
import { cueTexts } from "./cueTexts";
import type { Progress } from "./progress";
import { recorderOf } from "./recorder";

type Cue = { text: string; haptic: HapticKind };

const speechQueueOf = perSession(oneAtATime);

/** Speaks after any cue before it, unless the athlete has switched the voice off. */
export function speakCue(session: Session, text: string): void {
  if (!session.preferences.get(voiceCuesPreference)) return;
  const { localeTag } = wordingOf(session).format;
  // During a phone call the system refuses to speak, and the cue is stale by the time it ends.
  speechQueueOf(session)(() => session.device.voice.speak(text, localeTag)).catch(() => {});
}

export function startCues(session: Session): Unsubscribe {
  return recorderOf(session).follow((progress, before) => {
    const wording = wordingOf(session);
    const cues = before
      ? [statusCue, lapCue, distanceCue].map((cueOf) => cueOf(progress, before, wording))
      : [startCue(wording)];
    for (const { text, haptic } of cues.filter((cue) => cue !== null)) {
      if (session.preferences.get(hapticsPreference)) session.device.haptics.play(haptic);
      speakCue(session, text);
    }
  });
}

function startCue({ language }: Wording): Cue {
  return { text: cueTexts[language]("started"), haptic: "success" };
}

function statusCue({ status, gps }: Progress, before: Progress, { language }: Wording): Cue | null {
  const t = cueTexts[language];
  if (status === before.status) {
    const isMissingGps = gps === "silent" && before.gps !== "silent";
    const isCounting = status === "moving" || status === "autoPaused";
    return isMissingGps && isCounting ? { text: t("gpsSilent"), haptic: "warning" } : null;
  }
  if (status === "moving") return { text: t("resumed"), haptic: "tap" };
  if (status === "paused" || status === "autoPaused") return { text: t("paused"), haptic: "tap" };
  return status === "finished" ? { text: t("finished"), haptic: "success" } : null;
}

function lapCue({ lap }: Progress, before: Progress, wording: Wording): Cue | null {
  if (lap.number === before.lap.number) return null;
  const { number, movingS } = before.lap;
  const time = spokenDuration(movingS, wording);
  return { text: cueTexts[wording.language]("lap", { number, time }), haptic: "tap" };
}

function distanceCue(progress: Progress, before: Progress, wording: Wording): Cue | null {
  const { distanceM, movingS, sport, capturedCount } = progress;
  const { distanceUnitM, distanceUnit, tempoFigure } = wording.format;
  const count = Math.floor(distanceM / distanceUnitM);
  if (count <= Math.floor(before.distanceM / distanceUnitM)) return null;

  const t = cueTexts[wording.language];
  const tempo = isRide(sport)
    ? t(`${distanceUnit}Speed`, { speed: tempoFigure(distanceM / movingS, sport) })
    : t(`${distanceUnit}Pace`, {
        time: spokenDuration((movingS * distanceUnitM) / distanceM, wording),
      });
  const sentences = [t(distanceUnit, { count, time: spokenDuration(movingS, wording) }), tempo];
  if (capturedCount > 0) sentences.push(t("captured", { count: capturedCount }));
  return { text: sentences.join(" "), haptic: "tap" };
}

/** In words, because a voice would read "5:24" as a time of day. */
export function spokenDuration(seconds: number, { language }: Wording): string {
  const t = cueTexts[language];
  const wholeS = Math.round(seconds);
  const parts = [
    { unit: "hours", count: Math.floor(wholeS / 3600) },
    { unit: "minutes", count: Math.floor(wholeS / 60) % 60 },
    { unit: "seconds", count: wholeS % 60 },
  ] as const;
  const spoken = parts
    .filter(({ count }) => count > 0)
    .map(({ unit, count }) => t(unit, { count }));
  return spoken.join(" ") || t("seconds", { count: 0 });
}
