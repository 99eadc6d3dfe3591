import type * as HealthKitLibrary from "@kingstinct/react-native-healthkit";
import type { WorkoutActivityType, WorkoutProxyTyped } from "@kingstinct/react-native-healthkit";
import { SPORTS, type Sport } from "@stomp/rules/activities/sport";
import { withHeartRates } from "@stomp/rules/imports/heartRates";
import type { Sample, Workout } from "@stomp/rules/imports/workout";
import type { TrackEvent } from "@stomp/rules/recording/track";
import { DAY_MS, dayInZone } from "@stomp/rules/time";
import type { HealthStore, HealthWorkout, OwnWorkout } from "../../device/imports";

type HealthKit = typeof HealthKitLibrary;

const WORKOUTS = ["HKWorkoutTypeIdentifier", "HKWorkoutRouteTypeIdentifier"] as const;
const STEPS = "HKQuantityTypeIdentifierStepCount";
const WEIGHT = "HKQuantityTypeIdentifierBodyMass";
const HEART_RATE = "HKQuantityTypeIdentifierHeartRate";

/** Each workout's whole route is in memory until its page is saved. */
const WORKOUTS_PER_PAGE = 10;
const WEIGHTS_PER_PAGE = 500;
const ROUTE_AWAITED_MS = 2 * DAY_MS;
/** Core Location marks a value as unknown by making it negative. */
const UNKNOWN = -1;
/** HealthKit drops a location without a valid accuracy. */
const ASSUMED_ACCURACY_M = 10;

const ACTIVITY_TYPES: Record<Sport, keyof typeof WorkoutActivityType> = {
  run: "running",
  walk: "walking",
  hike: "hiking",
  cycle: "cycling",
  treadmill: "running",
  indoorCycle: "cycling",
  swim: "swimming",
  strength: "traditionalStrengthTraining",
  other: "other",
};
const INDOOR_SPORTS: Partial<Record<Sport, Sport>> = {
  run: "treadmill",
  walk: "treadmill",
  cycle: "indoorCycle",
};

export function createHealthKitStore(kit: HealthKit): HealthStore {
  return {
    kind: "appleHealth",

    async requestAccess() {
      if (!kit.isHealthDataAvailable()) return "unavailable";
      await kit.requestAuthorization({
        toRead: [...WORKOUTS, STEPS, WEIGHT, HEART_RATE],
        toShare: WORKOUTS,
      });
      return "asked";
    },

    async readWorkouts(cursor) {
      const page = await kit.queryWorkoutSamplesWithAnchor({
        anchor: cursor ?? undefined,
        limit: WORKOUTS_PER_PAGE,
      });
      const changes = changesOf(await healthWorkoutsOf(kit, page.workouts), page);
      return changes.hasMore ? changes : { ...changes, items: await readRecentWorkouts(kit) };
    },

    unlockRoute: async () => null,

    async readWeights(cursor) {
      const options = { anchor: cursor ?? undefined, limit: WEIGHTS_PER_PAGE, unit: "kg" } as const;
      const page = await kit.queryQuantitySamplesWithAnchor(WEIGHT, options);
      return changesOf(
        page.samples.map(({ uuid, startDate, quantity }) => ({
          id: uuid,
          atMs: startDate.getTime(),
          kg: quantity,
        })),
        page,
      );
    },

    async readDailySteps({ fromMs, toMs, timeZone }) {
      const date = { startDate: new Date(fromMs), endDate: new Date(toMs) };
      const days = await kit.queryStatisticsCollectionForQuantity(
        STEPS,
        ["cumulativeSum"],
        date.startDate,
        { day: 1 },
        { filter: { date }, unit: "count" },
      );
      return days.flatMap(({ startDate, sumQuantity }) =>
        // A sample across the first midnight brings a sliver of the day before.
        startDate && sumQuantity && startDate >= date.startDate
          ? [
              {
                day: dayInZone(startDate.getTime(), timeZone),
                steps: Math.round(sumQuantity.quantity),
              },
            ]
          : [],
      );
    },

    writeWorkout: (workout) => writeWorkout(kit, workout),
  };
}

function changesOf<Item>(
  items: Item[],
  page: { deletedSamples: readonly { uuid: string }[]; newAnchor: string },
) {
  const deletedIds = page.deletedSamples.map(({ uuid }) => uuid);
  return {
    items,
    deletedIds,
    cursor: page.newAnchor,
    hasMore: items.length + deletedIds.length > 0,
  };
}

/** A route is added after its workout has been saved, which the anchor does not count as a change. */
async function readRecentWorkouts(kit: HealthKit): Promise<HealthWorkout[]> {
  const filter = { date: { startDate: new Date(Date.now() - ROUTE_AWAITED_MS) } };
  const options = { filter, limit: WORKOUTS_PER_PAGE, ascending: false };
  return healthWorkoutsOf(kit, await kit.queryWorkoutSamples(options));
}

async function healthWorkoutsOf(
  kit: HealthKit,
  proxies: readonly WorkoutProxyTyped[],
): Promise<HealthWorkout[]> {
  try {
    return await Promise.all(proxies.map((proxy) => healthWorkoutOf(kit, proxy)));
  } finally {
    for (const proxy of proxies) proxy.dispose();
  }
}

async function healthWorkoutOf(kit: HealthKit, proxy: WorkoutProxyTyped): Promise<HealthWorkout> {
  const workout: Workout = {
    title: null,
    sport: sportOf(kit, proxy),
    samples: await readSamples(kit, proxy),
    events: eventsOf(kit, proxy),
    startAtMs: proxy.startDate.getTime(),
    endAtMs: proxy.endDate.getTime(),
    statedDistanceM: proxy.totalDistance?.quantity,
  };
  return { id: proxy.uuid, origin: originOf(kit, proxy), hasLockedRoute: false, workout };
}

function originOf(
  kit: HealthKit,
  { sourceRevision, metadata }: WorkoutProxyTyped,
): HealthWorkout["origin"] {
  // The watch app's identifier is the phone app's with a suffix.
  const ownPrefix = `${kit.currentAppSource().bundleIdentifier}.`;
  if (`${sourceRevision.source.bundleIdentifier}.`.startsWith(ownPrefix)) return "thisApp";
  return metadata.HKWasUserEntered ? "typedIn" : "otherApp";
}

function sportOf(kit: HealthKit, { workoutActivityType, metadata }: WorkoutProxyTyped): Sport {
  const sport =
    SPORTS.find((each) => kit.WorkoutActivityType[ACTIVITY_TYPES[each]] === workoutActivityType) ??
    "other";
  return (metadata.HKIndoorWorkout && INDOOR_SPORTS[sport]) || sport;
}

function eventsOf(
  { WorkoutEventType }: HealthKit,
  { events = [] }: WorkoutProxyTyped,
): TrackEvent[] {
  return events.flatMap(({ type, endDate }): TrackEvent[] => {
    const kind = (["pause", "resume", "lap"] as const).find(
      (name) => WorkoutEventType[name] === type,
    );
    return kind ? [{ kind, atMs: endDate.getTime() }] : [];
  });
}

async function readSamples(kit: HealthKit, proxy: WorkoutProxyTyped): Promise<Sample[]> {
  const positions = (await proxy.getWorkoutRoutes())
    .flatMap(({ locations }) => locations)
    .filter(({ horizontalAccuracy }) => horizontalAccuracy >= 0)
    .map((location) => ({
      atMs: location.date.getTime(),
      lat: location.latitude,
      lon: location.longitude,
      accuracyM: location.horizontalAccuracy,
      speedMps: location.speed >= 0 ? location.speed : undefined,
      altitudeM: location.verticalAccuracy >= 0 ? location.altitude : undefined,
    }))
    .sort((a, b) => a.atMs - b.atMs);

  const filter = { date: { startDate: proxy.startDate, endDate: proxy.endDate } };
  const beats = await kit.queryQuantitySamples(HEART_RATE, {
    filter,
    limit: 0,
    ascending: true,
    unit: "count/min",
  });
  return withHeartRates(
    positions,
    beats.map(({ startDate, quantity }) => ({ atMs: startDate.getTime(), heartRateBpm: quantity })),
  );
}

async function writeWorkout(
  kit: HealthKit,
  { id, sport, startAtMs, endAtMs, distanceM, route }: OwnWorkout,
): Promise<void> {
  const [mayWrite, mayWriteRoute] = WORKOUTS.map(
    (type) => kit.authorizationStatusFor(type) === kit.AuthorizationStatus.sharingAuthorized,
  );
  if (!mayWrite) return;

  // The sync identifier makes a second save of the same activity change nothing.
  const metadata = {
    HKMetadataKeySyncIdentifier: id,
    HKMetadataKeySyncVersion: 1,
    HKIndoorWorkout: route.length === 0,
  };
  const type = kit.WorkoutActivityType[ACTIVITY_TYPES[sport]];
  const saved = await kit.saveWorkoutSample(
    type,
    [],
    new Date(startAtMs),
    new Date(endAtMs),
    { distance: distanceM },
    metadata,
  );
  const locations = route.map((fix) => ({
    date: new Date(fix.atMs),
    latitude: fix.lat,
    longitude: fix.lon,
    horizontalAccuracy: fix.accuracyM ?? ASSUMED_ACCURACY_M,
    altitude: fix.altitudeM ?? 0,
    verticalAccuracy: fix.altitudeM === undefined ? UNKNOWN : ASSUMED_ACCURACY_M,
    speed: fix.speedMps ?? UNKNOWN,
    course: UNKNOWN,
  }));
  try {
    if (mayWriteRoute && locations.length > 0) await saved.saveWorkoutRoute(locations);
  } finally {
    saved.dispose();
  }
}
