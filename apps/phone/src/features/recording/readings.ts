import { isOnFoot } from "@stomp/rules/activities/sport";
import type { Fix } from "@stomp/rules/recording/track";
import type { Session } from "../../data/session";
import type { RecordingHeader } from "./recordingStore";
import { strapLinkOf } from "./strapLink";

/** Puts the heart rate on each fix, and the steps so far on the last. */
export async function withReadings(
  session: Session,
  header: RecordingHeader,
  fixes: Fix[],
): Promise<Fix[]> {
  const read: Fix[] = fixes.map((fix) => ({
    ...fix,
    heartRateBpm: strapLinkOf(session).heartRateAt(fix.atMs) ?? fix.heartRateBpm,
  }));
  const last = read.at(-1);
  if (!last || !isOnFoot(header.sport)) return read;

  // A failing step counter must not cost the position. The next count includes these steps.
  const steps = await session.device.stepCounter
    .countSteps(header.startAtMs, last.atMs)
    .catch(() => null);
  if (steps !== null) last.steps = steps;
  if (header.sport === "treadmill") last.measuredM = (steps ?? 0) * header.strideM;
  return read;
}
