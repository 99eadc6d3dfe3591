import { socialAthlete } from "@stomp/dev/testing/social";
import { startWithAthletes } from "@stomp/dev/testing/socialServer";
import { expect, test } from "vitest";
import { up as addNameWords } from "../../db/migrations/500-name-words";

async function handlesFound(seeker, query: string): Promise<string[]> {
  const { items } = await seeker.api.social.athletes.search({ query });
  return items.map(({ handle }) => handle);
}

test("a whole word comes before the longer ones that it begins", async () => {
  const { one, two, three } = await startWithAthletes();
  await two.api.account.update({ handle: "red_fox" });
  await three.api.account.update({ handle: "foxglove" });

  expect(await handlesFound(one, "fox")).toEqual(["red_fox", "foxglove"]);
});

test("an athlete with two matching words is found once", async () => {
  const { one, two } = await startWithAthletes();
  await two.api.account.update({ handle: "foxglove", displayName: "Foxtrot" });

  expect(await handlesFound(one, "fox")).toEqual(["foxglove"]);
});

test("a former name finds nobody", async () => {
  const { one, two } = await startWithAthletes();
  await two.api.account.update({ displayName: "Foxtrot" });

  await two.api.account.update({ displayName: null });

  expect(await handlesFound(one, "fox")).toEqual([]);
});

test("the second page has the matches that the first had no room for", async () => {
  const { server, one } = await startWithAthletes();
  for (let number = 10; number < 62; number++) await socialAthlete(server, `fox${number}`);
  const { search } = one.api.social.athletes;
  const { nextCursor } = await search({ query: "fox" });

  const second = await search({ query: "fox", cursor: nextCursor! });

  expect(second).toMatchObject({
    items: [{ handle: "fox60" }, { handle: "fox61" }],
    nextCursor: null,
  });
});

test("a name from a database that had no words yet is found", async () => {
  const { server, one, two } = await startWithAthletes();
  await two.api.account.update({ handle: "red_fox", displayName: "Capivara Ágil" });
  await server.db.schema.dropTable("nameWord").execute();

  await addNameWords(server.db);

  expect(await handlesFound(one, "agil fox")).toEqual(["red_fox"]);
});
