import type { Position } from "@stomp/rules/geo";
import { missingZones, type Random, type Zone } from "@stomp/rules/territory/zones";
import type { Db } from "../../db/database";

// A new zone is moved at random, and its cells capture nothing. So that a conquest can still promise
// exact cells, the random numbers for an athlete's next zones are drawn ahead and kept.

/** Two for the zone at a start and two for the one at a finish. */
const DRAW_COUNT = 4;

/** Tells which zones would be active after an activity with these endpoints. */
export async function foreseeZones(
  db: Db,
  userId: string,
  random: Random,
): Promise<(endpoints: Position[]) => Zone[]> {
  const { draws } = await db
    .insertInto("zoneDraw")
    .values({ userId, draws: JSON.stringify(Array.from({ length: DRAW_COUNT }, random)) })
    .onConflict((conflict) => conflict.column("userId").doUpdateSet({ userId }))
    .returning("draws")
    .executeTakeFirstOrThrow();
  const zones = await db.selectFrom("zone").selectAll().where("userId", "=", userId).execute();
  const active = zones.filter(({ isActive }) => isActive);
  return (endpoints) => [...active, ...missingZones(endpoints, zones, replay(draws, random))];
}

/** The random numbers for zones that are being made now: first any that were drawn ahead. */
export async function spendZoneDraws(db: Db, userId: string, random: Random): Promise<Random> {
  const row = await db
    .deleteFrom("zoneDraw")
    .where("userId", "=", userId)
    .returning("draws")
    .executeTakeFirst();
  return row ? replay(row.draws, random) : random;
}

function replay(storedDraws: string, random: Random): Random {
  const draws: number[] = JSON.parse(storedDraws);
  return () => draws.shift() ?? random();
}
