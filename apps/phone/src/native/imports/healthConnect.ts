import type { Permission, RecordResult } from "react-native-health-connect";
import type { HealthChanges, HealthStore, HealthWorkout } from "../../device/imports";
import {
  between,
  hasLockedRoute,
  sessionRecordOf,
  workoutOf,
  type HealthConnect,
  type SessionRecord,
} from "./healthConnectRecords";

const READ_TYPES = ["ExerciseSession", "Distance", "HeartRate", "Steps", "Weight"] as const;
/** Each session's whole route is in memory until its page is saved. */
const PAGE_SIZES = { ExerciseSession: 10, Weight: 500 };

type FollowedType = keyof typeof PAGE_SIZES;
/** A changes token tells only what happens after it was made, so the older records are listed first. */
type Cursor = { changesToken: string; isListing: boolean; pageToken?: string };

export function createHealthConnectStore(
  library: HealthConnect,
  ownPackage: string | undefined,
): HealthStore {
  /** Using a type that was not granted throws. */
  async function readGranted(accessType: Permission["accessType"]): Promise<string[]> {
    await library.initialize();
    const permissions = await library.getGrantedPermissions();
    return permissions
      .filter((each) => each.accessType === accessType)
      .map((each) => each.recordType);
  }

  function originOf({ metadata }: SessionRecord): HealthWorkout["origin"] {
    if (metadata?.dataOrigin === ownPackage) return "thisApp";
    return metadata?.recordingMethod === library.RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY
      ? "typedIn"
      : "otherApp";
  }

  return {
    kind: "healthConnect",
    requestAccess: () => requestAccess(library),

    async readWorkouts(cursor) {
      const granted = await readGranted("read");
      if (!granted.includes("ExerciseSession")) return nothingNew(cursor);
      const changes = await readChanges(library, "ExerciseSession", cursor);
      const items = changes.items.map(async (session) => ({
        id: idOf(session),
        origin: originOf(session),
        hasLockedRoute: hasLockedRoute(session),
        workout: await workoutOf(library, session, granted),
      }));
      return { ...changes, items: await Promise.all(items) };
    },

    async unlockRoute(id) {
      const granted = await readGranted("read");
      // The library rejects when the athlete declines.
      const route = await library.requestExerciseRoute(id).catch(() => null);
      if (!route) return null;
      const session = await library.readRecord("ExerciseSession", id);
      return workoutOf(library, { ...session, exerciseRoute: { route } }, granted);
    },

    async readWeights(cursor) {
      if (!(await readGranted("read")).includes("Weight")) return nothingNew(cursor);
      const changes = await readChanges(library, "Weight", cursor);
      const items = changes.items.map((record) => ({
        id: idOf(record),
        atMs: Date.parse(record.time),
        kg: record.weight.inKilograms,
      }));
      return { ...changes, items };
    },

    async readDailySteps({ fromMs, toMs }) {
      if (!(await readGranted("read")).includes("Steps")) return [];
      const days = await library.aggregateGroupByPeriod({
        recordType: "Steps",
        timeRangeFilter: between(fromMs, toMs),
        timeRangeSlicer: { period: "DAYS", length: 1 },
      });
      // These times are local and carry no zone.
      return days.map(({ startTime, result }) => ({
        day: startTime.slice(0, 10),
        steps: result.COUNT_TOTAL,
      }));
    },

    async writeWorkout(workout) {
      const granted = await readGranted("write");
      if (!granted.includes("ExerciseSession")) return;
      const route = granted.includes("ExerciseRoute") ? workout.route : [];
      const session = sessionRecordOf(library, { ...workout, route });
      await library.insertRecords([session]);
      if (!granted.includes("Distance")) return;
      const { startTime, endTime, metadata } = session;
      const distance = { value: workout.distanceM, unit: "meters" } as const;
      await library.insertRecords([
        { recordType: "Distance", startTime, endTime, metadata, distance },
      ]);
    },
  };
}

async function requestAccess(library: HealthConnect): ReturnType<HealthStore["requestAccess"]> {
  if ((await library.getSdkStatus()) !== library.SdkAvailabilityStatus.SDK_AVAILABLE)
    return "unavailable";
  await library.initialize();
  const granted = await library.requestPermission([
    ...READ_TYPES.map((recordType) => ({ accessType: "read", recordType }) as const),
    { accessType: "read", recordType: "ReadHealthDataHistory" },
    { accessType: "write", recordType: "ExerciseSession" },
    { accessType: "write", recordType: "ExerciseRoute" },
    { accessType: "write", recordType: "Distance" },
  ]);
  return granted.length > 0 ? "asked" : "denied";
}

async function readChanges<Type extends FollowedType>(
  library: HealthConnect,
  recordType: Type,
  stored: string | null,
): Promise<HealthChanges<RecordResult<Type>>> {
  const { changesToken, isListing, pageToken }: Cursor = stored
    ? JSON.parse(stored)
    : {
        changesToken: (await library.getChanges({ recordTypes: [recordType] })).nextChangesToken,
        isListing: true,
      };

  if (isListing) {
    const timeRangeFilter = { operator: "after", startTime: new Date(0).toISOString() } as const;
    const page = await library.readRecords(recordType, {
      timeRangeFilter,
      pageToken,
      pageSize: PAGE_SIZES[recordType],
    });
    const next: Cursor = {
      changesToken,
      isListing: Boolean(page.pageToken),
      pageToken: page.pageToken,
    };
    return { items: page.records, deletedIds: [], cursor: JSON.stringify(next), hasMore: true };
  }

  const changes = await library.getChanges({ changesToken });
  if (changes.changesTokenExpired) return readChanges(library, recordType, null);
  const records: object[] = changes.upsertionChanges.map(({ record }) => record);
  return {
    // The token was made for this one type.
    items: records as RecordResult<Type>[],
    deletedIds: changes.deletionChanges.map(({ recordId }) => recordId),
    cursor: JSON.stringify({
      changesToken: changes.nextChangesToken,
      isListing: false,
    } satisfies Cursor),
    hasMore: changes.hasMore,
  };
}

function nothingNew(cursor: string | null): HealthChanges<never> {
  return { items: [], deletedIds: [], cursor, hasMore: false };
}

/** The types allow for records about to be written. One that was read always has its id. */
function idOf({ metadata }: { metadata?: { id?: string } }): string {
  return metadata!.id!;
}
