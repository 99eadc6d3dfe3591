import { createHealthConnectStore } from "./healthConnect";
import { createHealthKitStore } from "./healthKit";

// The objects below answer as the libraries' native code does, also where their types say otherwise.

const START = "2027-03-01T10:00:00Z";
const END = "2027-03-01T10:30:00Z";

describe("Health Connect", () => {
  const session = {
    startTime: START,
    endTime: END,
    exerciseType: 56,
    metadata: { id: "a", dataOrigin: "other.app" },
  };

  function storeWith(answers) {
    const library = {
      ExerciseType: { RUNNING: 56 },
      ExerciseSegmentType: { PAUSE: 39 },
      RecordingMethod: { RECORDING_METHOD_MANUAL_ENTRY: 3 },
      initialize: async () => true,
      getGrantedPermissions: async () => [
        { accessType: "read", recordType: "ExerciseSession" },
        { accessType: "write", recordType: "ExerciseSession" },
        { accessType: "write", recordType: "ExerciseRoute" },
      ],
      getChanges: async ({ changesToken }) => ({
        nextChangesToken: "fresh",
        changesTokenExpired: changesToken === "stale",
      }),
      readRecords: async () => ({ records: [session] }),
    };
    return createHealthConnectStore({ ...library, ...answers }, "app.stomp");
  }
  const read = async (record) =>
    (await storeWith({ readRecords: async () => ({ records: [record] }) }).readWorkouts(null))
      .items[0];

  test("a route's lengths are read in metres, and zero is unknown", async () => {
    const point = {
      time: START,
      latitude: 1,
      longitude: 2,
      altitude: { inMeters: 0 },
      horizontalAccuracy: { inMeters: 4 },
    };

    const { workout } = await read({ ...session, exerciseRoute: { type: "DATA", route: [point] } });

    expect(workout.samples).toEqual([{ atMs: Date.parse(START), lat: 1, lon: 2, accuracyM: 4 }]);
  });

  test("a route that needs consent is marked as locked", async () => {
    const item = await read({ ...session, exerciseRoute: { type: "CONSENT_REQUIRED", route: [] } });

    expect(item).toMatchObject({ origin: "otherApp", hasLockedRoute: true });
  });

  test("our own sessions are recognised", async () => {
    expect(await read({ ...session, metadata: { dataOrigin: "app.stomp" } })).toMatchObject({
      origin: "thisApp",
    });
  });

  test("an expired token lists everything again", async () => {
    const { items } = await storeWith({}).readWorkouts(JSON.stringify({ changesToken: "stale" }));

    expect(items).toMatchObject([{ id: "a" }]);
  });

  test("a type that was not granted reads as empty", async () => {
    expect(await storeWith({}).readWeights(null)).toMatchObject({ items: [], hasMore: false });
  });

  test("a written route leaves out the point at the session's end", async () => {
    const inserted = [];
    const [startAtMs, endAtMs] = [Date.parse(START), Date.parse(END)];
    const route = [startAtMs, endAtMs].map((atMs) => ({ atMs, lat: 1, lon: 2 }));

    await storeWith({ insertRecords: async (records) => inserted.push(...records) }).writeWorkout({
      id: "b",
      sport: "run",
      startAtMs,
      endAtMs,
      distanceM: 5000,
      route,
    });

    expect(inserted).toMatchObject([
      { exerciseType: 56, exerciseRoute: { route: [{ latitude: 1 }] } },
    ]);
  });
});

describe("HealthKit", () => {
  async function read(fields, cursor = null) {
    const proxy = {
      workoutActivityType: 37,
      startDate: new Date(START),
      endDate: new Date(END),
      metadata: {},
      sourceRevision: { source: { bundleIdentifier: "app.stomper" } },
      getWorkoutRoutes: async () => [],
      dispose() {},
      ...fields,
    };
    const store = createHealthKitStore({
      WorkoutActivityType: { running: 37 },
      WorkoutEventType: { pause: 1, resume: 2, lap: 3 },
      currentAppSource: () => ({ bundleIdentifier: "app.stomp" }),
      queryWorkoutSamplesWithAnchor: async ({ anchor }) => ({
        workouts: anchor ? [] : [proxy],
        deletedSamples: [],
        newAnchor: "1",
      }),
      queryWorkoutSamples: async () => [proxy],
      queryQuantitySamples: async () => [],
    });
    return (await store.readWorkouts(cursor)).items[0];
  }

  test.each([
    ["app.stomp", "thisApp"],
    ["app.stomp.watchkitapp", "thisApp"],
    ["app.stomper", "otherApp"],
  ])("a workout by %s is from %s", async (bundleIdentifier, origin) => {
    expect(await read({ sourceRevision: { source: { bundleIdentifier } } })).toMatchObject({
      origin,
    });
  });

  test("an indoor run is a treadmill run", async () => {
    expect((await read({ metadata: { HKIndoorWorkout: true } })).workout.sport).toBe("treadmill");
  });

  test("a recent workout comes again, with the route that it has gained", async () => {
    const locations = [{ date: new Date(START), latitude: 1, longitude: 2, horizontalAccuracy: 4 }];

    const { workout } = await read({ getWorkoutRoutes: async () => [{ locations }] }, "1");

    expect(workout.samples).toMatchObject([{ lat: 1, lon: 2 }]);
  });

  test("pauses are kept and other events dropped", async () => {
    const events = [1, 7, 2].map((type) => ({ type, endDate: new Date(START) }));

    expect((await read({ events })).workout.events).toMatchObject([
      { kind: "pause" },
      { kind: "resume" },
    ]);
  });
});
