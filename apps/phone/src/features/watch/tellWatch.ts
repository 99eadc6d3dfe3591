import { writeLine } from "@stomp/contract/watch/lines";
import type { PhoneMessage } from "@stomp/contract/watch/messages";
import type { Session } from "../../data/session";
import type { Unsubscribe } from "../../device/base";
import { wordingOf } from "../../i18n/wording";
import type { Progress } from "../recording/progress";
import { recorderOf } from "../recording/recorder";
import { followSparingly } from "./followSparingly";

const UPDATE_GAP_MS = 2000;

export function tellWatch({ device }: Session, message: PhoneMessage): void {
  device.watch.send(writeLine(message));
}

/** The watch answers this by sending its unconfirmed workouts again. */
export function greetWatch(session: Session): void {
  const unit = wordingOf(session).format.distanceUnit;
  tellWatch(session, { type: "athlete", userId: session.userId, unit });
  tellWatch(session, messageOf(recorderOf(session).state.getState().progress));
}

export function mirrorRecording(session: Session): Unsubscribe {
  return followSparingly(session, UPDATE_GAP_MS, (progress) =>
    tellWatch(session, messageOf(progress)),
  );
}

function messageOf(progress: Progress | null): PhoneMessage {
  if (!progress) return { type: "idle" };
  const { activityId, sport, status, movingS, distanceM, speedMps } = progress;
  if (status === "finished" || status === "saved" || status === "discarded")
    return { type: "idle" };
  return {
    type: "recording",
    activityId,
    sport,
    status,
    movingS,
    distanceM,
    speedMps,
    cells: progress.capturedCount,
    heartRateBpm: progress.heartRateBpm ?? undefined,
  };
}
