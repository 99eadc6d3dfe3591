import { randomUUID } from "node:crypto";
import { boundsAround, type Position } from "@stomp/rules/geo";
import { keysIn } from "@stomp/rules/territory/grid";
import {
  isPrivateCell,
  isPrivatePosition,
  missingZones,
  type Random,
  type Zone,
} from "@stomp/rules/territory/zones";
import { toFlag } from "../../db/columns";
import type { Db } from "../../db/database";
import { isAnyOf } from "../../db/lists";
import { ApiError, notFound } from "../../http/errors";
import { publishRecord } from "../../records/records";
import { refreshSummaries } from "./standings";
import { spendZoneDraws } from "./zoneDraws";

/** Only adding by hand stops here. A start or finish always gets its zone. */
const MAX_ZONES = 500;

export type StoredZone = Zone & { id: string; isActive: boolean };

export function readActiveZones(db: Db, userId: string): Promise<Zone[]> {
  return selectZones(db, userId).where("isActive", "=", 1).execute();
}

/** Also a zone that is switched off counts, since the athlete has chosen to show that place. */
export async function hasZonesOver(
  db: Db,
  userId: string,
  places: readonly Position[],
): Promise<boolean> {
  const zones = await selectZones(db, userId).execute();
  return places.every((place) => isPrivatePosition(place, zones));
}

type Endpoints = { userId: string; endpoints: readonly Position[]; random: Random; nowMs: number };

/**
 * Puts a zone over each start or finish that has none. One that was switched off stays off.
 * Gives the zones that are active afterwards.
 */
export async function hideEndpoints(
  db: Db,
  { userId, endpoints, random, nowMs }: Endpoints,
): Promise<Zone[]> {
  const existing = await selectZones(db, userId).select("isActive").execute();
  const active = existing.filter(({ isActive }) => isActive);
  if (endpoints.every((endpoint) => isPrivatePosition(endpoint, existing))) return active;

  const added = missingZones(endpoints, existing, await spendZoneDraws(db, userId, random));
  for (const zone of added) {
    await storeZone(db, userId, { id: randomUUID(), isActive: true, ...zone }, nowMs);
  }
  return [...active, ...added];
}

type PlaceToHide = { userId: string; place: Position; random: Random; nowMs: number };

/** Does nothing where the place is hidden already, so a repeated request adds one zone. */
export async function addZone(
  db: Db,
  { userId, place, random, nowMs }: PlaceToHide,
): Promise<void> {
  if ((await selectZones(db, userId).execute()).length >= MAX_ZONES) {
    throw new ApiError(422, "TOO_MANY_ZONES", `Zones can be added until there are ${MAX_ZONES}.`);
  }
  for (const zone of missingZones([place], await readActiveZones(db, userId), random)) {
    await storeZone(db, userId, { id: randomUUID(), isActive: true, ...zone }, nowMs);
  }
}

type ZoneSwitch = { userId: string; id: string; isActive: boolean; nowMs: number };

export async function switchZone(
  db: Db,
  { userId, id, isActive, nowMs }: ZoneSwitch,
): Promise<void> {
  const zone = await selectZones(db, userId).where("id", "=", id).executeTakeFirst();
  if (!zone) throw notFound("zone");
  await storeZone(db, userId, { ...zone, id, isActive }, nowMs);
}

/** Adds a zone or switches it, and applies that to the athlete's earlier activities. */
export async function storeZone(
  db: Db,
  userId: string,
  { id, ...zone }: StoredZone,
  nowMs: number,
): Promise<void> {
  const isActive = toFlag(zone.isActive);
  await db
    .insertInto("zone")
    .values({ id, userId, ...zone, isActive })
    .onConflict((conflict) => conflict.column("id").doUpdateSet({ isActive }))
    .execute();
  await publishRecord(db, { userId, kind: "zone", id, body: zone });

  // A zone that goes on can only hide cells. One that goes off shows those that no other zone hides.
  const zones = zone.isActive ? [zone] : await readActiveZones(db, userId);
  const keys = keysIn(boundsAround(zone, zone.radiusM)).filter(
    (key) => isPrivateCell(key, zones) === zone.isActive,
  );
  if (keys.length === 0) return;
  const changed = await db
    .updateTable("cellShare")
    .set({ isPrivate: isActive })
    .where("holderId", "=", userId)
    // Without the range, PostgreSQL may read every share of the athlete's.
    .where((share) => share.between("cellKey", Math.min(...keys), Math.max(...keys)))
    .where(isAnyOf(db, "cellKey", keys))
    .where("isPrivate", "!=", isActive)
    .returning("cellKey")
    .execute();
  const changedKeys = changed.map(({ cellKey }) => cellKey);
  await refreshSummaries(db, changedKeys, nowMs);
}

function selectZones(db: Db, userId: string) {
  return db.selectFrom("zone").select(["lat", "lon", "radiusM"]).where("userId", "=", userId);
}
