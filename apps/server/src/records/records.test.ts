import { randomUUID } from "node:crypto";
import { startTestServer } from "@stomp/dev/testing/testServer";
import { expect, test } from "vitest";

const [PHONE, TABLET] = [randomUUID(), randomUUID()];

async function startSyncing() {
  const server = await startTestServer();
  const { api } = await server.signIn();
  async function push(body, stamp = {}, kind = "preference") {
    const record = {
      kind,
      id: "theme",
      day: null,
      body,
      stamp: { writerId: PHONE, sequence: 1, ageMs: 0, ...stamp },
    };
    return (await api.sync.push({ records: [record] })).results[0].outcome;
  }
  const stored = async () => (await api.sync.get({ kind: "preference", id: "theme" })).body;
  return { server, api, push, stored };
}

test("the latest edit wins, not the latest upload", async () => {
  const { push, stored } = await startSyncing();
  await push({ value: "dark" });

  expect(await push({ value: "light" }, { writerId: TABLET, ageMs: 60_000 })).toBe("superseded");
  expect(await stored()).toEqual({ value: "dark" });
});

test("an older edit cannot revive a deleted record", async () => {
  const { push, stored } = await startSyncing();
  await push(null);

  await push({ value: "light" }, { writerId: TABLET, ageMs: 60_000 });

  expect(await stored()).toBeNull();
});

test("a retried push applies once", async () => {
  const { api, push } = await startSyncing();
  await push({ value: "dark" });
  const { cursor } = await api.sync.pull({});

  await push({ value: "dark" });

  expect((await api.sync.pull({ cursor })).records).toEqual([]);
});

test("a phone cannot write what the server owns", async () => {
  const { push } = await startSyncing();

  expect(await push({ xp: 9000 }, {}, "progress")).toBe("refused");
});

test("a pull brings nobody else's records", async () => {
  const { server, push } = await startSyncing();
  await push({ value: "dark" });

  const { records } = await (await server.signIn()).api.sync.pull({});

  expect(records.map(({ kind }) => kind)).not.toContain("preference");
});
