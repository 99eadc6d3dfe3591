import { startTestServer } from "@stomp/dev/testing/testServer";
import { trackOfTotals } from "@stomp/rules/activities/summary";
import { START_MS } from "@stomp/rules/testing/tracks";
import { DAY_MS } from "@stomp/rules/time";
import { expect, test } from "vitest";

const LISBON = "PT.14";
const PORTO = "PT.17";

/** An indoor ride, whose XP is its distance alone. */
function earn(athlete, xp: number, { startAtMs = START_MS, source = "gps" } = {}) {
  const track = trackOfTotals({ startAtMs, durationS: xp * 10, distanceM: xp * 100 });
  return athlete.upload(track, { sport: "indoorCycle", source });
}

async function startWithScores(scores: number[]) {
  const server = await startTestServer();
  const athletes = [];
  for (const xp of scores) {
    athletes.push(await server.signIn());
    if (xp > 0) await earn(athletes.at(-1), xp);
  }
  return { server, athletes };
}

const rankingOf = (athlete, filter = {}) => athlete.api.rankings.list(filter);

test("ties share a place", async () => {
  const { athletes } = await startWithScores([50, 80, 50, 20]);

  const { items } = await rankingOf(athletes[0]);

  expect(items.map(({ place }) => place)).toEqual([1, 2, 2, 4]);
});

test("athletes get their own place and the next one ahead", async () => {
  const { athletes } = await startWithScores([20, 50, 80, 50, 10]);

  expect((await rankingOf(athletes[0])).me).toMatchObject({
    place: 4,
    xp: 20,
    athleteCount: 5,
    next: { place: 2, xp: 50 },
  });
});

test("someone below the top 50 still gets their place", async () => {
  const { athletes } = await startWithScores([10, ...Array(51).fill(20)]);

  const { items, me } = await rankingOf(athletes[0]);

  expect([items.length, me.place]).toEqual([50, 52]);
});

test("an anonymous athlete's row holds nothing to link them by", async () => {
  const { athletes } = await startWithScores([0, 50]);

  expect((await rankingOf(athletes[0])).items).toEqual([
    { place: 1, xp: 50, isMe: false, athlete: { kind: "anonymous", name: "Athlete" } },
  ]);
});

test("a name comes and goes with consent at once", async () => {
  const {
    athletes: [viewer, rider],
  } = await startWithScores([0, 50]);
  const shownKind = async () => (await rankingOf(viewer)).items[0].athlete.kind;

  await rider.api.account.setConsents({ changes: { rankingVisible: true }, seenVersion: 0 });
  expect(await shownKind()).toBe("named");

  await rider.api.account.setConsents({ changes: { rankingVisible: false }, seenVersion: 1 });
  expect(await shownKind()).toBe("anonymous");
});

test("a score moves with the athlete's region at once", async () => {
  const {
    athletes: [viewer, rider],
  } = await startWithScores([0, 50]);
  await viewer.api.account.update({ region: LISBON });

  await rider.api.account.update({ region: LISBON });
  expect((await rankingOf(viewer, { scope: "region" })).items).toHaveLength(1);

  await rider.api.account.update({ region: PORTO });
  expect((await rankingOf(viewer, { scope: "region" })).items).toHaveLength(0);
});

test("athletes without a region form no regional ranking", async () => {
  const { athletes } = await startWithScores([50]);

  expect((await rankingOf(athletes[0], { scope: "region" })).items).toEqual([]);
});

test("a new tier takes this week's score along", async () => {
  const {
    athletes: [veteran, novice],
  } = await startWithScores([50, 20]);

  for (let week = 1; week <= 5; week++)
    await earn(veteran, 2000, { startAtMs: START_MS - 7 * week * DAY_MS });

  expect((await rankingOf(novice)).me).toMatchObject({ tier: 0, place: 1, athleteCount: 1 });
  expect((await rankingOf(novice, { tier: 1 })).items).toMatchObject([{ xp: 50 }]);
});

test("a week starts on Monday in UTC", async () => {
  const {
    athletes: [rider],
  } = await startWithScores([0]);

  await earn(rider, 5, { startAtMs: Date.parse("2027-02-28T23:59Z") });
  await earn(rider, 30, { startAtMs: Date.parse("2027-03-01T00:00Z") });

  expect((await rankingOf(rider)).me.xp).toBe(30);
});

test.each([
  ["week", 0],
  ["month", 50],
  ["all", 50],
])("a week later the %s ranking counts %i XP", async (period, xp) => {
  const { server, athletes } = await startWithScores([50]);

  server.clock.advance(7 * DAY_MS);
  await server.runDueJobs();

  expect((await rankingOf(athletes[0], { period })).me.xp).toBe(xp);
});

test("a manual entry counts for no ranking", async () => {
  const {
    athletes: [rider],
  } = await startWithScores([0]);

  await earn(rider, 50, { source: "manual" });

  expect((await rankingOf(rider)).me.place).toBeNull();
});

test("deleting the only activity takes the athlete off the ranking", async () => {
  const {
    athletes: [rider],
  } = await startWithScores([0]);

  await rider.api.activities.delete(await earn(rider, 50));

  expect((await rankingOf(rider)).items).toEqual([]);
});
