import type { ApiClient } from "@stomp/contract";
import { decodeSketch } from "@stomp/rules/activities/sketch";
import type { Position } from "@stomp/rules/geo";
import { isPrivatePosition, type Zone } from "@stomp/rules/territory/zones";
import { useMutation, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { useLocalQuery, useSession } from "../../data/hooks";
import { listRecords } from "../../data/records";
import type { Session } from "../../data/session";

const RECENT_ACTIVITY_COUNT = 100;

export type ListedZone = Zone & { id: string; isActive: boolean; activityCount: number };

/** The most used first. */
export function useZones(): UseQueryResult<ListedZone[]> {
  return useLocalQuery({ key: ["listedZones"], topics: ["zone", "activity"], read: listZones });
}

/** The server keeps the zones, and a pull brings the result. */
export function useZoneChange<Input>(
  send: (api: ApiClient, input: Input) => Promise<unknown>,
): UseMutationResult<void, Error, Input> {
  const { api, sync } = useSession();
  return useMutation({
    async mutationFn(input: Input) {
      await send(api, input);
      await sync.run();
    },
  });
}

async function listZones({ db }: Session): Promise<ListedZone[]> {
  const activities = await listRecords(db, "activity", { limit: RECENT_ACTIVITY_COUNT });
  const allEnds = activities.map(({ body }) => endsOf(body.sketch));
  const countIn = (zone: Zone) =>
    allEnds.filter((ends) => ends.some((end) => isPrivatePosition(end, [zone]))).length;
  return (await listRecords(db, "zone"))
    .map(({ id, body }) => ({ id, ...body, activityCount: countIn(body) }))
    .sort((a, b) => b.activityCount - a.activityCount || a.lon - b.lon);
}

function endsOf(sketch: string[]): Position[] {
  const points = decodeSketch(sketch).flat();
  return [...points.slice(0, 1), ...points.slice(-1)];
}
