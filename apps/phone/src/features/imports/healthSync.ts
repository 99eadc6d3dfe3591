import { createStore } from "zustand";
import { oneAtATime } from "../../data/oneAtATime";
import { findRecord } from "../../data/records";
import { perSession, type Session } from "../../data/session";
import type { Unsubscribe } from "../../device/base";
import type { HealthStore } from "../../device/imports";
import { changeConsents } from "../account/profile";
import {
  hasAskedStore,
  healthLink,
  lastHealthSync,
  maySyncHealth,
  type WorkoutCounts,
} from "./healthLink";
import { readSteps, readWeights } from "./healthRecords";
import { readWorkouts, writeRecordings } from "./healthWorkouts";

type Step = (session: Session) => Promise<void>;

export const healthStatusOf = perSession(() =>
  createStore<"idle" | "syncing" | "failed">(() => "idle"),
);
const turnOf = perSession(oneAtATime);

/** Reads the store whenever the app is opened, and writes to it whenever an activity is saved. */
export function startHealthSync(session: Session): Unsubscribe {
  const stops = [
    session.device.foreground.subscribe((isOpen) => isOpen && syncHealthStore(session)),
    session.onChange((topics) => {
      if (topics.includes("activity")) void runSteps(session, [writeRecordings]);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Never throws: the status tells of a failure. */
export async function syncHealthStore(session: Session): Promise<void> {
  const status = healthStatusOf(session);
  status.setState("syncing");
  const isDone = await runSteps(session, [readSteps, readWeights, writeRecordings, importWorkouts]);
  status.setState(isDone ? "idle" : "failed");
}

/** The consent is given only once the system has had its say. */
export async function connectHealthStore(
  session: Session,
): ReturnType<HealthStore["requestAccess"]> {
  const { healthStore, clock } = session.device;
  const access = await healthStore.requestAccess();
  await session.write([healthLink.name], (sql) => hasAskedStore.write(sql, true));
  if (access !== "asked") return access;
  await changeConsents(session, { healthSync: true });
  await session.write([healthLink.name], (sql) =>
    healthLink.write(sql, { connectedAtMs: clock.nowMs() }),
  );
  void syncHealthStore(session);
  return access;
}

export function disconnectHealthStore(session: Session): Promise<void> {
  return session.write([healthLink.name], (sql) => healthLink.write(sql, null));
}

/** A step that fails holds up no other, and goes on from the same place next time. */
function runSteps(session: Session, steps: Step[]): Promise<boolean> {
  return turnOf(session)(async () => {
    let isDone = true;
    for (const step of steps) {
      try {
        if (await maySyncHealth(session)) await step(session);
      } catch {
        isDone = false;
      }
    }
    return isDone;
  });
}

async function importWorkouts(session: Session): Promise<void> {
  const counts = await countOutcomes(session, await readWorkouts(session));
  const report = { ...counts, atMs: session.device.clock.nowMs() };
  await session.write([healthLink.name], (sql) => lastHealthSync.write(sql, report));
}

/** The server decides what is a duplicate, and the sync then takes that off the phone. */
async function countOutcomes({ db, sync }: Session, activityIds: string[]): Promise<WorkoutCounts> {
  if (activityIds.length > 0) await sync.run();
  const records = await Promise.all(activityIds.map((id) => findRecord(db, "activity", id)));
  const duplicateCount = records.filter((record) => record === null).length;
  return { importedCount: records.length - duplicateCount, duplicateCount };
}
