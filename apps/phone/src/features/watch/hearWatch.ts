import type { RecordedSport } from "@stomp/contract/recording/preferences";
import { readLine } from "@stomp/contract/watch/lines";
import { watchMessage, type WatchMessage } from "@stomp/contract/watch/messages";
import { isGpsSport } from "@stomp/rules/activities/sport";
import { oneAtATime } from "../../data/oneAtATime";
import { perSession, type Session } from "../../data/session";
import { isUnderWay } from "../recording/progress";
import { recorderOf } from "../recording/recorder";
import { strapLinkOf } from "../recording/strapLink";
import { isPrecise } from "../recording/useLocation";
import { greetWatch, tellWatch } from "./tellWatch";
import { noteVersion } from "./watchVersion";
import { countWristCells } from "./wristCells";

/** A watch takes its time from its phone, so the two clocks can be compared. */
const COMMAND_LIFETIME_MS = 5000;

type Command = Extract<WatchMessage, { type: "start" | "pause" | "resume" | "finish" }>;

const commandsOf = perSession(() => ({ inTurn: oneAtATime(), latestSentAtMs: 0 }));

export async function hearWatch(session: Session, line: string): Promise<void> {
  noteVersion(session, line);
  const message = readLine(watchMessage, line);
  if (!message) return;

  switch (message.type) {
    case "hello":
      return greetWatch(session);
    case "heartRate":
      if (isFresh(session, message.sentAtMs)) strapLinkOf(session).hearWrist(message.bpm);
      return;
    case "position": {
      const cells = await countWristCells(session, message);
      return tellWatch(session, { type: "cells", activityId: message.activityId, cells });
    }
    default:
      return obeyOnce(session, message);
  }
}

function isFresh({ device }: Session, sentAtMs: number): boolean {
  return Math.abs(device.clock.nowMs() - sentAtMs) <= COMMAND_LIFETIME_MS;
}

/** A command that is late, repeated or overtaken by a newer one is dropped. */
async function obeyOnce(session: Session, command: Command): Promise<void> {
  const commands = commandsOf(session);
  if (!isFresh(session, command.sentAtMs) || command.sentAtMs <= commands.latestSentAtMs) return;
  commands.latestSentAtMs = command.sentAtMs;
  await commands.inTurn(() => obey(session, command));
}

async function obey(session: Session, command: Command): Promise<void> {
  const recorder = recorderOf(session);
  if (command.type === "start") {
    // The watch is already recording, and goes on unless the phone takes over.
    if (await mayRecord(session, command.sport)) await recorder.start({ sport: command.sport });
    return;
  }

  const { progress } = recorder.state.getState();
  if (progress?.activityId !== command.activityId || !isUnderWay(progress)) return;
  if (command.type === "pause") return recorder.pause();
  if (command.type === "resume") return recorder.resume();
  // One without any distance waits at the Summary, where it can be discarded.
  return progress.distanceM > 0 ? recorder.save() : recorder.finish();
}

/** Nobody is looking at the phone, so it cannot ask for a permission. */
async function mayRecord({ device }: Session, sport: RecordedSport): Promise<boolean> {
  // On a treadmill the phone often lies on the console, where it counts no steps.
  return isGpsSport(sport) && isPrecise(await device.location.readAccess());
}
