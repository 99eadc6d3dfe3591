import { hearWatch } from "../../features/watch/hearWatch";
import { greetWatch, mirrorRecording, tellWatch } from "../../features/watch/tellWatch";
import { WatchCard } from "../../features/watch/WatchCard";
import { collectWorkouts, watchMigrations } from "../../features/watch/watchWorkouts";
import type { Area } from "./area";

export const watch: Area = {
  migrations: watchMigrations,
  start: mirrorRecording,
  signOut: async (session) => tellWatch(session, { type: "idle" }),
  listen({ device, auth }) {
    // Later than `start`, so that the recorder has been restored.
    auth.state.subscribe(({ session }) => {
      if (!session) return;
      greetWatch(session);
      collectWorkouts(session).catch(console.warn);
    });
    device.watch.deliverTo({
      async onLine(line) {
        const session = await auth.resume();
        if (session) await hearWatch(session, line).catch(console.warn);
      },
      async onWorkout() {
        const session = await auth.resume();
        if (session) await collectWorkouts(session).catch(console.warn);
      },
    });
  },
  slots: { integrations: WatchCard },
};
