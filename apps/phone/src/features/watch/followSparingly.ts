import type { Session } from "../../data/session";
import type { Unsubscribe } from "../../device/base";
import type { Progress } from "../recording/progress";
import { recorderOf } from "../recording/recorder";

/** For displays whose updates cost battery. A new status or cell is heard at once, the rest after `gapMs`. */
export function followSparingly(
  session: Session,
  gapMs: number,
  listener: (progress: Progress) => void,
): Unsubscribe {
  let heardAtMs = 0;
  return recorderOf(session).follow((progress, before) => {
    const nowMs = session.device.clock.nowMs();
    const isNews =
      progress.status !== before?.status || progress.capturedCount !== before.capturedCount;
    if (!isNews && Math.abs(nowMs - heardAtMs) < gapMs) return;
    heardAtMs = nowMs;
    listener(progress);
  });
}
