import { buildChampionship } from "@stomp/dev/testing/championshipBuilders";
import { runOf, startChampionship } from "@stomp/dev/testing/championships";
import { START_MS } from "@stomp/rules/testing/tracks";
import { DAY_MS } from "@stomp/rules/time";
import { expect, test } from "vitest";
import { setSuspension } from "../account/suspension";

const ANONYMOUS = { kind: "anonymous", name: "Athlete" };

async function closedWithWinner(details = {}) {
  const event = await startChampionship();
  const [winner, other] = [await event.addEntrant(details), await event.addEntrant()];
  const activity = await winner.upload(runOf(1000));
  await event.close();
  return { ...event, winner, other, activity };
}

test("athletes cannot see a draft", async () => {
  const event = await startChampionship();
  const draft = buildChampionship(START_MS);
  await event.organiser.save(draft);
  const { championships } = await event.addAthlete();

  expect((await championships.list({ shelf: "current" })).items).toMatchObject([{ id: event.id }]);
  await expect(championships.get({ id: draft.id })).rejects.toMatchObject({ code: "NOT_FOUND" });
});

test("the clock moves a championship from open through live to review", async () => {
  const { id, host, server, terms } = await startChampionship({ startAtMs: START_MS + DAY_MS });
  const states = [];

  for (const atMs of [terms.startAtMs - 1, terms.startAtMs, terms.endAtMs]) {
    server.clock.advanceTo(atMs);
    states.push((await host.api.championships.get({ id })).state);
  }

  expect(states).toEqual(["open", "live", "review"]);
});

test("entrants are told of the start once", async () => {
  const event = await startChampionship({ startAtMs: START_MS + DAY_MS });
  const athlete = await event.addEntrant();

  await event.passTo(event.terms.startAtMs);
  await event.server.passMinutes(1);

  expect(await athlete.listNews()).toMatchObject([{ event: "started" }]);
});

test("terms freeze at the first entry", async () => {
  const { organiser, terms, addEntrant } = await startChampionship();
  await organiser.save({ ...terms, prize: "A medal" });

  await addEntrant();

  await expect(organiser.save(terms)).rejects.toMatchObject({ code: "TERMS_FROZEN" });
});

test("an organiser cannot change a colleague's championship", async () => {
  const { id, terms, addAthlete } = await startChampionship();
  const { organiser } = (await addAthlete({ role: "organiser" })).championships;

  await expect(organiser.save(terms)).rejects.toMatchObject({ code: "NOT_FOUND" });
  await expect(organiser.cancel({ id })).rejects.toMatchObject({ code: "NOT_FOUND" });
});

test("a deleted organiser's championship passes to the other organisers", async () => {
  const { id, host, addAthlete, addEntrant } = await startChampionship();
  const [colleague, entrant] = [await addAthlete({ role: "organiser" }), await addEntrant()];

  await host.api.account.delete();

  expect(await colleague.championships.get({ id })).toMatchObject({
    canManage: true,
    entrantCount: 1,
  });
  expect(await entrant.championships.get({ id })).toMatchObject({
    canManage: false,
    state: "live",
  });
});

test("a suspended organiser's championship passes to the other organisers", async () => {
  const { server, id, host, addAthlete } = await startChampionship();
  const colleague = await addAthlete({ role: "organiser" });

  await setSuspension(server.db, host.id, "Spam");

  expect(await colleague.championships.get({ id })).toMatchObject({ canManage: true });
});

test("an announcement reaches entrants only", async () => {
  const { id, organiser, addEntrant, addAthlete } = await startChampionship();
  const [entrant, outsider] = [await addEntrant(), await addAthlete()];

  await organiser.announce({ id, text: "Mind the ice" });

  expect(await entrant.listNews()).toMatchObject([{ text: "Mind the ice" }]);
  expect((await outsider.championships.get({ id })).announcements).toEqual([]);
});

test("closing waits for the last uploads", async () => {
  const { id, organiser, terms, passTo } = await startChampionship();

  await passTo(terms.endAtMs + DAY_MS);

  await expect(organiser.close({ id })).rejects.toMatchObject({ code: "CHAMPIONSHIP_STATE" });
});

test("closing freezes the results", async () => {
  const { winner, activity, listScores } = await closedWithWinner();

  await winner.api.activities.delete({ id: activity.id });

  expect(await listScores()).toEqual([1000, 0]);
});

test("closing tells the winner of the prize", async () => {
  const { winner } = await closedWithWinner();

  expect(await winner.listNews()).toContainEqual(expect.objectContaining({ event: "won" }));
});

test("the other entrants are told only of the end and the closing", async () => {
  const { other } = await closedWithWinner();

  expect((await other.listNews()).map(({ event }) => event).sort()).toEqual(["closed", "ended"]);
});

test("closed results show a deleted athlete as Athlete", async () => {
  const { winner, listStandings } = await closedWithWinner({ consents: { rankingVisible: true } });

  await winner.api.account.delete();

  expect((await listStandings())[0]).toEqual({
    position: 0,
    place: 1,
    score: 1000,
    isMine: false,
    competitor: ANONYMOUS,
  });
});

test("an anonymous winner claims the prize and stays anonymous", async () => {
  const { id, winner, organiser } = await closedWithWinner();

  await winner.championships.claimPrize({ id, text: "Leave it at the club" });

  expect((await organiser.listClaims({ id })).items).toMatchObject([
    { place: 1, text: "Leave it at the club", athlete: ANONYMOUS },
  ]);
});

test("only a winner can claim", async () => {
  const { id, other } = await closedWithWinner();

  await expect(other.championships.claimPrize({ id, text: "Me" })).rejects.toMatchObject({
    code: "NOT_FOUND",
  });
});

test("the CSV keeps a name that looks like a formula as text", async () => {
  const { id, winner, organiser } = await closedWithWinner({ consents: { rankingVisible: true } });
  await winner.api.account.update({ displayName: "=SUM(1,2)" });

  const { csv } = await organiser.exportResults({ id });

  expect(csv).toBe(`\ufeffplace,name,distance_m\n1,"'=SUM(1,2)",1000\n2,Athlete,0\n`);
});

test("standings come in pages", async () => {
  const { id, host, addEntrant } = await startChampionship();
  for (let count = 0; count < 51; count++) await addEntrant();

  const first = await host.api.championships.listStandings({ id });
  const second = await host.api.championships.listStandings({ id, cursor: first.nextCursor! });

  expect(first.items).toHaveLength(50);
  expect(second).toMatchObject({ items: [{ position: 50 }], nextCursor: null });
});
