import type { Position } from "@stomp/rules/geo";
import { missingZones, type Zone } from "@stomp/rules/territory/zones";
import { useLocalQuery } from "../../data/hooks";
import { listRecords } from "../../data/records";
import type { Session } from "../../data/session";

const NO_ZONES: Zone[] = [];

export async function readActiveZones({ db }: Session): Promise<Zone[]> {
  return (await listRecords(db, "zone")).map(({ body }) => body).filter(({ isActive }) => isActive);
}

export function useActiveZones(): Zone[] {
  return (
    useLocalQuery({ key: ["activeZones"], topics: ["zone"], read: readActiveZones }).data ??
    NO_ZONES
  );
}

/** Adds the zones that the server will make. It moves them at random, so here they stay centred. */
export function withExpectedZones(zones: readonly Zone[], endpoints: readonly Position[]): Zone[] {
  return [...zones, ...missingZones(endpoints, zones, () => 0)];
}
