import { signedInPhone } from "@stomp/dev/testing/phone";
import { daysOf } from "@stomp/rules/calendar";
import type { Day } from "@stomp/rules/time";
import { storeRecord } from "../data/records";
import type { LocalDb } from "../device/localDb";
import { readMetresByShoe } from "../features/activities/shoes/mileage";
import { readStreak, readWholeDayLog } from "../features/progress/streak";

const WINTER = { from: "2020-12-30", to: "2021-03-02" };
const WINTER_DAY_COUNT = 63;

function runOn(day: Day, id = day) {
  const body = { day, status: "saved", movingS: 1800, distanceM: 1000, shoeId: "trail" };
  return { kind: "activity", id, day, body };
}

async function dailyRunsThroughWinter(): Promise<LocalDb> {
  const phone = await signedInPhone();
  const { db } = phone.session;
  phone.kill();
  await db.transaction(async (sql) => {
    for (const day of daysOf(WINTER)) await storeRecord(sql, runOn(day));
  });
  return db;
}

test.each([
  ["2021-03-02", WINTER_DAY_COUNT],
  ["2021-03-03", WINTER_DAY_COUNT],
  ["2021-03-04", 0],
])("on %s a streak across months counts %i days", async (today, dayCount) => {
  const db = await dailyRunsThroughWinter();

  expect(await readStreak(db, today)).toMatchObject({ dayCount });
});

test("an idle first of the month does not yet break the streak", async () => {
  const db = await dailyRunsThroughWinter();

  await db.transaction((sql) => storeRecord(sql, { ...runOn("2021-03-01"), body: null }));

  expect(await readStreak(db, "2021-03-01")).toEqual({ dayCount: 61, isTodayActive: false });
});

test("deleting a run of an earlier month shortens a streak that was already read", async () => {
  const db = await dailyRunsThroughWinter();
  await readStreak(db, WINTER.to);

  await db.transaction((sql) => storeRecord(sql, { ...runOn("2021-01-31"), body: null }));

  expect(await readStreak(db, WINTER.to)).toMatchObject({ dayCount: 30 });
});

test("the streak's calendar holds every day since the first", async () => {
  const db = await dailyRunsThroughWinter();

  expect((await readWholeDayLog(db, WINTER.to)).size).toBe(WINTER_DAY_COUNT);
});

test("a run that is moved to another month counts once for its shoes", async () => {
  const db = await dailyRunsThroughWinter();
  await readMetresByShoe(db);

  await db.transaction((sql) => storeRecord(sql, runOn("2021-03-20", "2021-01-15")));

  expect(await readMetresByShoe(db)).toEqual({ trail: WINTER_DAY_COUNT * 1000 });
});

test("an old run that arrives late adds to its shoes", async () => {
  const db = await dailyRunsThroughWinter();
  await readMetresByShoe(db);

  await db.transaction((sql) => storeRecord(sql, runOn("2016-05-01")));

  expect(await readMetresByShoe(db)).toEqual({ trail: (WINTER_DAY_COUNT + 1) * 1000 });
});
