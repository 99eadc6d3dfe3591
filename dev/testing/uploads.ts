import { randomUUID } from "node:crypto";
import type { Position } from "@stomp/rules/geo";
import { encodeTrack } from "@stomp/rules/recording/trackFormat";
import { HOME, trackFrom } from "@stomp/rules/testing/tracks";
import { DAY_MS } from "@stomp/rules/time";
import type { Phone } from "./phone";

const SPEED_MPS = 5;

type Run = { from?: Position; distanceM: number; daysAgo?: number };

/** Gives the server a run eastwards that has just ended, as the athlete's other phone would. */
export function uploadRun(
  { session, device }: Phone,
  { from = HOME, distanceM, daysAgo = 0 }: Run,
) {
  const startAtMs = device.clock.nowMs() - daysAgo * DAY_MS - (distanceM / SPEED_MPS) * 1000;
  const track = trackFrom(from, Math.round(startAtMs)).east(distanceM, SPEED_MPS).build();
  return session.api.activities.save({
    id: randomUUID(),
    sport: "run",
    track: Buffer.from(encodeTrack(track)).toString("base64"),
  });
}

/** Moves on to the next noon, so that no run straddles the end of a day or a week. */
export function moveToNoon({ tools, device }: Phone) {
  return tools.moveClockTo((Math.round(device.clock.nowMs() / DAY_MS) + 0.5) * DAY_MS);
}
