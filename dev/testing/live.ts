import { randomUUID } from "node:crypto";
import type { ApiClient } from "@stomp/contract";
import type { Audience } from "@stomp/contract/live/schemas";
import { moveBy, type Position } from "@stomp/rules/geo";
import { POINT_EVERY_MS } from "@stomp/rules/live/timing";
import { HOME } from "@stomp/rules/testing/tracks";
import type { Clock } from "@stomp/rules/time";

/** No zone around the start reaches this far. */
export const IN_PUBLIC_M = 1000;

export function eastOfHome(metres: number): Position {
  return moveBy(HOME, metres, 0);
}

/** A share that has had no position yet. */
export async function startSharing(
  { clock }: { clock: Clock },
  { api }: { api: ApiClient },
  audience: Audience = { kind: "friends" },
) {
  const id = randomUUID();
  let t = clock.nowMs();
  await api.live.start({ id, sport: "run", audience, phoneNowMs: t });
  return {
    id,
    /** Sends a point at each of these distances east of home. */
    pass(...eastM: number[]) {
      const points = eastM.map((metres) => ({ ...eastOfHome(metres), t: (t += POINT_EVERY_MS) }));
      return api.live.addPoints({ id, points });
    },
    stop: () => api.live.stop({ id }),
  };
}

/** A share from home that has had one position outside its zone. */
export async function goLive(...sharing: Parameters<typeof startSharing>) {
  const run = await startSharing(...sharing);
  await run.pass(0, IN_PUBLIC_M);
  return run;
}
