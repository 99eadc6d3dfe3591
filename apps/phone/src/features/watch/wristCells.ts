import type { WatchMessage } from "@stomp/contract/watch/messages";
import { TrackAnalyser } from "@stomp/rules/recording/analyser";
import { oneAtATime } from "../../data/oneAtATime";
import { perSession, type Session } from "../../data/session";
import { LiveCells } from "../recording/liveCells";

type WristPosition = Extract<WatchMessage, { type: "position" }>;
type WristRun = { activityId: string; analyser: TrackAnalyser; cells: LiveCells };

const wristOf = perSession(() => ({ inTurn: oneAtATime(), run: null as WristRun | null }));

/** An estimate for the watch's display, from the positions that were heard. None of them is stored. */
export function countWristCells(session: Session, position: WristPosition): Promise<number> {
  const { type, activityId, sport, ...fix } = position;
  const wrist = wristOf(session);
  return wrist.inTurn(async () => {
    if (wrist.run?.activityId !== activityId) {
      const analyser = new TrackAnalyser({ sport, startAtMs: fix.atMs, autoPause: true });
      wrist.run = { activityId, analyser, cells: new LiveCells(analyser) };
    }
    wrist.run.analyser.addFix(fix);
    await wrist.run.cells.update(session);
    return wrist.run.cells.capturedCount;
  });
}
