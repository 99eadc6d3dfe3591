import type {
  HealthChanges,
  HealthStore,
  HealthWeight,
  HealthWorkout,
  OwnWorkout,
} from "@stomp/phone/src/device/imports";
import type { Track } from "@stomp/rules/recording/track";
import { dayInZone, type Day } from "@stomp/rules/time";

type Change<Item> = { item: Item } | { deletedId: string };

/** A cursor is a place in the list of changes. Each page holds one, so that paging is exercised. */
function pageOf<Item>(changes: Change<Item>[], cursor: string | null): HealthChanges<Item> {
  const page = changes.slice(Number(cursor), Number(cursor) + 1);
  const next = Number(cursor) + page.length;
  return {
    items: page.flatMap((change) => ("item" in change ? [change.item] : [])),
    deletedIds: page.flatMap((change) => ("deletedId" in change ? [change.deletedId] : [])),
    cursor: String(next),
    hasMore: next < changes.length,
  };
}

export function createFakeHealthStore(newId: () => string) {
  const workouts: HealthWorkout[] = [];
  const weights: Change<HealthWeight>[] = [];
  const stepsByDay = new Map<Day, number>();
  const written: OwnWorkout[] = [];

  function addWorkout({ fixes, ...track }: Track, facts: Partial<HealthWorkout> = {}): void {
    const workout = { ...track, title: null, sport: "run" as const, samples: fixes };
    workouts.push({ id: newId(), origin: "otherApp", hasLockedRoute: false, workout, ...facts });
  }
  const asListed = (item: HealthWorkout) => ({
    item: item.hasLockedRoute ? { ...item, workout: { ...item.workout, samples: [] } } : item,
  });

  const store: HealthStore = {
    kind: "appleHealth",
    requestAccess: async () => "asked",
    readWorkouts: async (cursor) => pageOf(workouts.map(asListed), cursor),
    unlockRoute: async (id) => workouts.find((item) => item.id === id)?.workout ?? null,
    readWeights: async (cursor) => pageOf(weights, cursor),
    readDailySteps: async ({ fromMs, timeZone }) =>
      [...stepsByDay]
        .map(([day, steps]) => ({ day, steps }))
        .filter(({ day }) => day >= dayInZone(fromMs, timeZone)),
    async writeWorkout(workout) {
      written.push(workout);
      addWorkout(
        { ...workout, fixes: workout.route, events: [], autoPause: true },
        { origin: "thisApp" },
      );
    },
  };

  return {
    ...store,
    written,
    stepsByDay,
    addWorkout,
    addWeight: (weight: HealthWeight) => void weights.push({ item: weight }),
    deleteWeight: (id: string) => void weights.push({ deletedId: id }),
  };
}
