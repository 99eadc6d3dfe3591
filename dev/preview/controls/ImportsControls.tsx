import type { Track } from "@stomp/rules/recording/track";
import { HOME, trackFrom } from "@stomp/rules/testing/tracks";
import { DAY_MS, dayInZone } from "@stomp/rules/time";
import { useState } from "react";
import { Choice, Panel, type ControlsProps } from "./parts";

const DAYS_AGO = [1, 2, 3, 4, 5];

export function ImportsControls({ device: { files, healthStore }, tools }: ControlsProps) {
  const [daysAgo, setDaysAgo] = useState(1);
  const run = (): Track =>
    trackFrom(HOME, tools.clock.nowMs() - daysAgo * DAY_MS)
      .east(1500)
      .north(1000)
      .east(-1500)
      .north(-1000)
      .build();

  function addHealthData(): void {
    const atMs = tools.clock.nowMs();
    healthStore.addWorkout(run());
    healthStore.addWeight({ id: tools.newId(), atMs, kg: 72.4 });
    healthStore.stepsByDay.set(dayInZone(atMs, tools.locale.timeZone), 8400);
  }

  async function pushFromGarmin(): Promise<void> {
    const { path, body } = await tools.control<{ path: string; body: object }>(
      "/providers/garmin/push",
      run(),
    );
    await tools.fetch(tools.serverUrl + path, { method: "POST", body: JSON.stringify(body) });
  }

  return (
    <Panel title="Imports">
      <FileInput label="Put files on the phone" onFile={(file) => files.add(file.name, file)} />
      <FileInput
        label="Open a file with Stomp"
        onFile={(file) => files.openWithApp(file.name, file)}
      />
      <Choice<number>
        label="A run this many days ago"
        options={DAYS_AGO}
        value={daysAgo}
        onChange={setDaysAgo}
      />
      <button onClick={addHealthData}>Add it to the health store, with steps and a weight</button>
      <button onClick={pushFromGarmin}>Push it from Garmin</button>
      <button onClick={() => tools.control("/providers/zepp/workouts", run())}>
        Add it at Zepp
      </button>
    </Panel>
  );
}

function FileInput({ label, onFile }: { label: string; onFile(file: File): void }) {
  return (
    <label>
      {label}
      <input
        type="file"
        multiple
        onChange={({ target }) => Array.from(target.files ?? []).forEach(onFile)}
      />
    </label>
  );
}
