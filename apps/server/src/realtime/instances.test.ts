import { liveChannel } from "@stomp/contract/live/channels";
import { messagesChannel } from "@stomp/contract/messages/channels";
import { eastOfHome, goLive } from "@stomp/dev/testing/live";
import { chatWith, say } from "@stomp/dev/testing/messages";
import { newInstallation } from "@stomp/dev/testing/serverProcess";
import { befriend, setConsents } from "@stomp/dev/testing/social";
import { openSocket } from "@stomp/dev/testing/socket";
import { createTestDatabaseUrl } from "@stomp/dev/testing/testDatabase";
import { describe, expect, test } from "vitest";

const ON_THE_REAL_CLOCK = { clock: { nowMs: Date.now } };

async function friendsOnTwoInstances() {
  const installation = await newInstallation({ DATABASE_URL: await createTestDatabaseUrl() });
  const [first, second] = await Promise.all([installation.start(), installation.start()]);
  const [athlete, friend] = [await first.signIn(), await second.signIn()];
  for (const each of [athlete, friend]) await setConsents(each, { social: true });
  await befriend(athlete, friend);
  const run = await goLive(ON_THE_REAL_CLOCK, athlete);
  return { athlete, friend, run, socket: await openSocket(second, friend.tokens) };
}

describe.runIf(process.env.TEST_ENGINE === "postgres")("from one server process to another", () => {
  test("a message crosses", async () => {
    const { athlete, friend, socket } = await friendsOnTwoInstances();
    await socket.subscribe(messagesChannel, friend.id);

    await say(athlete, chatWith(friend), "From the other side");

    expect(await socket.next()).toMatchObject({
      event: { message: { text: "From the other side" } },
    });
  });

  test("a live position crosses", async () => {
    const { run, socket } = await friendsOnTwoInstances();
    await socket.subscribe(liveChannel, run.id);

    await run.pass(1015);

    expect(await socket.next()).toMatchObject({ event: eastOfHome(1015) });
  });

  test("a block crosses and cuts a live run off", async () => {
    const { athlete, friend, run, socket } = await friendsOnTwoInstances();
    expect(await socket.subscribe(liveChannel, run.id)).toBe("subscribed");

    await athlete.api.social.blocks.add({ id: friend.id });
    await run.pass(1015);

    expect(await socket.next()).toMatchObject({ type: "refused" });
  });
});
