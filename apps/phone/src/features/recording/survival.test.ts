import { setImmediate } from "node:timers/promises";
import { signedInPhone } from "@stomp/dev/testing/phone";
import { analyseTrack } from "@stomp/rules/recording/analyser";
import { MAX_FIXES } from "@stomp/rules/recording/track";
import { HOME, trackFrom } from "@stomp/rules/testing/tracks";
import { MINUTE_MS } from "@stomp/rules/time";
import fc from "fast-check";
import { listRecords } from "../../data/records";
import { loadTrack } from "../activities/localActivities";
import { recorderOf } from "./recorder";

/** An offline phone with no screen, whose clock and disk the test controls. */
async function testPhone() {
  const phone = await signedInPhone();
  const { device } = phone;
  const { openDatabase } = device;
  const startAtMs = device.clock.nowMs();
  const world = { nowMs: startAtMs, writesLeft: Infinity };
  const limited = (sql) => ({
    run: (...statement) =>
      world.writesLeft-- > 0 ? sql.run(...statement) : Promise.reject(new Error("disk is full")),
  });

  device.connectivity.set(false);
  device.clock = { nowMs: () => world.nowMs };
  device.openDatabase = async (name) => {
    const db = await openDatabase(name);
    return { ...db, transaction: (work) => db.transaction((sql) => work(limited(sql))) };
  };
  await phone.restart();

  const recorder = () => recorderOf(phone.session);
  return {
    phone,
    world,
    startAtMs,
    recorder,
    progress: () => recorder().state.getState().progress,
    async restart() {
      world.writesLeft = Infinity;
      await phone.restart();
      // Offline nothing else yields, and Node would miss the server closing its idle connections.
      await setImmediate();
    },
    deliver(fixes) {
      world.nowMs = fixes.at(-1).atMs;
      return device.location.deliver(fixes);
    },
  };
}

const leg = fc.record({
  eastM: fc.integer({ min: 10, max: 400 }),
  northM: fc.integer({ min: -200, max: 200 }),
  standS: fc.nat(25),
  command: fc.constantFrom("pause", "resume", "resume", "lap"),
});

/** For each step, how many statements it gets to write before the app is killed, if it is. */
const kills = fc.infiniteStream(fc.option(fc.nat(6), { freq: 2 }));

async function recordWithKills(app, legs, nextKill) {
  /** What a kill cut short is done again, as the athlete would, or the system with a batch. */
  async function survive(step) {
    const writesLeft = nextKill();
    if (writesLeft === null) return step();
    app.world.writesLeft = writesLeft;
    await step().catch(() => {});
    const wasCutShort = app.world.writesLeft < 0;
    await app.restart();
    if (wasCutShort) await step();
  }

  app.world.nowMs = app.startAtMs;
  await survive(() => app.recorder().start({ sport: "run" }));
  let position = HOME;
  for (const { eastM, northM, standS, command } of legs) {
    const { fixes } = trackFrom(position, app.world.nowMs)
      .move(eastM, northM)
      .stand(standS)
      .build();
    position = { lat: fixes.at(-1).lat, lon: fixes.at(-1).lon };
    await survive(() => app.deliver(fixes));
    await survive(() => app.recorder()[command]());
  }
  await survive(() => app.recorder().finish());
  const { activityId, ...shown } = app.progress();
  await survive(() => app.recorder().save());
  return { shown, track: await loadTrack(app.phone.session, activityId), after: app.progress() };
}

test("a recording killed at random points ends up like an unbroken one", async () => {
  const app = await testPhone();

  const property = fc.asyncProperty(fc.array(leg, { minLength: 1 }), kills, async (legs, kill) => {
    const unbroken = await recordWithKills(app, legs, () => null);

    expect(await recordWithKills(app, legs, () => kill.next().value)).toEqual(unbroken);
  });
  await fc.assert(property, { seed: 3, numRuns: 30 });
});

describe("a recording under way", () => {
  let app;
  const runEast = (metres) =>
    app.deliver(trackFrom(HOME, app.world.nowMs).east(metres).build().fixes);

  beforeEach(async () => {
    app = await testPhone();
    await app.recorder().start({ sport: "run", attachments: { route: "river" } });
  });

  test("killed in the middle of saving is still at the Summary, and not in History", async () => {
    await runEast(500);
    await app.recorder().finish();

    app.world.writesLeft = 3;
    await app
      .recorder()
      .save()
      .catch(() => {});
    await app.restart();

    expect(app.progress()).toMatchObject({ status: "finished", distanceM: expect.closeTo(500, 0) });
    expect(await listRecords(app.phone.session.db, "activity")).toEqual([]);
  });

  test("goes on measuring on a full disk, and says that it is not stored", async () => {
    app.world.writesLeft = 0;

    await runEast(500);

    expect(app.progress()).toMatchObject({ isStored: false, distanceM: expect.closeTo(500, 0) });
  });

  test("stores what a full disk refused once there is room", async () => {
    app.world.writesLeft = 0;
    await runEast(2000);

    app.world.writesLeft = Infinity;
    await app.recorder().pause();
    await app.restart();

    expect(app.progress().distanceM).toBeCloseTo(2000, 0);
  });

  test("comes back paused when the app was dead for hours", async () => {
    await runEast(500);

    app.world.nowMs += 180 * MINUTE_MS;
    await app.restart();

    expect(app.progress().status).toBe("paused");
  });

  test("does not add the way home after the app was dead for hours", async () => {
    await runEast(500);
    app.world.nowMs += 180 * MINUTE_MS;
    await app.restart();

    await runEast(900);

    expect(app.progress().distanceM).toBeCloseTo(500, 0);
  });

  describe("whose fixes the system kept for over an hour", () => {
    async function deliverKeptFixes({ waitedMs }) {
      const { fixes } = trackFrom(HOME, app.startAtMs).east(12_000).build();
      await app.deliver(fixes.slice(0, 200));
      app.world.nowMs = fixes.at(-1).atMs + waitedMs;
      await app.restart();
      await app.phone.device.location.deliver(fixes.slice(200, 201));
      await app.phone.device.location.deliver(fixes.slice(201));
    }

    test("goes on, if they reach to the present", async () => {
      await deliverKeptFixes({ waitedMs: 0 });

      expect(app.progress()).toMatchObject({ status: "moving", movingS: 4800, pausedS: 0 });
    });

    test("is paused at the last of them, if that is hours old", async () => {
      await deliverKeptFixes({ waitedMs: 180 * MINUTE_MS });

      expect(app.progress()).toMatchObject({ status: "paused", movingS: 4800 });
    });

    test("still counts them after another restart", async () => {
      await deliverKeptFixes({ waitedMs: 0 });

      await app.restart();

      expect(app.progress().distanceM).toBeCloseTo(12_000, -1);
    });
  });

  test("is not paused back at a batch that came again before the app died", async () => {
    const { fixes } = trackFrom(HOME, app.startAtMs).east(500).build();
    await app.deliver(fixes);
    await app.phone.device.location.deliver(fixes.slice(0, 20));

    app.world.nowMs += 180 * MINUTE_MS;
    await app.restart();
    await app.recorder().finish();

    expect(app.progress().movingS).toBe(200);
  });

  test("finished hours after a pause ends at the pause", async () => {
    await runEast(500);
    await app.recorder().pause();

    app.world.nowMs += 180 * MINUTE_MS;
    await app.recorder().finish();

    expect(app.progress()).toMatchObject({ movingS: 200, pausedS: 0 });
  });

  test("keeps another area's data through a restart", async () => {
    await app.restart();

    expect(app.progress().attachments).toEqual({ route: "river" });
  });

  test("keeps its steps with no screen mounted", async () => {
    const { stepCounter } = app.phone.device;
    const { activityId } = app.progress();
    await stepCounter.requestAccess();
    stepCounter.addSteps(560, app.startAtMs + MINUTE_MS);

    await runEast(500);
    await app.recorder().save();

    expect(analyseTrack(await loadTrack(app.phone.session, activityId), "run").steps).toBe(560);
  });

  test("finishes by itself at the limit on points", async () => {
    await app.deliver(
      trackFrom(HOME, app.startAtMs)
        .stand(MAX_FIXES + 10)
        .build().fixes,
    );

    expect(app.progress().status).toBe("finished");
    expect(app.recorder().state.getState().recording.fixes.length).toBe(MAX_FIXES);
  });
});
