import { readGpx } from "@stomp/files/readGpx";
import { useState } from "react";
import { useStore } from "zustand";
import { Choice, Panel, Toggle, type ControlsProps } from "./parts";

const SPEEDS = [1, 5, 15, 30, 60];
const ACCESS_LEVELS = ["undecided", "always", "foreground", "denied"] as const;

export function RecordingControls({ device: { location, foreground }, replay }: ControlsProps) {
  const { speed, isStanding, fraction } = useStore(replay.state);
  const { access } = useStore(location.state);
  const [note, setNote] = useState("A built-in run plays when you press Start.");

  async function loadFile(file: File): Promise<void> {
    replay.load(readGpx(await file.text()).track);
    setNote(`${file.name} plays when you press Start.`);
  }

  function setAccess(level: typeof access): void {
    // As if the athlete had been to the phone's settings and come back.
    foreground.set(false);
    location.state.setState({ access: level });
    foreground.set(true);
  }

  return (
    <Panel title="GPS">
      <p>{note}</p>
      <label>
        GPX file
        <input
          type="file"
          accept=".gpx"
          onChange={({ target }) =>
            target.files?.[0] && loadFile(target.files[0]).catch((error) => setNote(error.message))
          }
        />
      </label>
      <label>
        Played {Math.floor(fraction * 100)}%<progress value={fraction} />
      </label>
      <Choice
        label="Times as fast"
        options={SPEEDS}
        value={speed}
        onChange={(value) => replay.state.setState({ speed: value })}
      />
      <Toggle
        label="Stand still"
        isOn={isStanding}
        onChange={(isOn) => replay.state.setState({ isStanding: isOn })}
      />
      <Choice
        label="Location permission"
        options={ACCESS_LEVELS}
        value={access}
        onChange={setAccess}
      />
    </Panel>
  );
}
