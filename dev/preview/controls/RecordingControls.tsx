import { readGpx } from "@stomp/files/readGpx";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { Choice, Panel, Toggle, type ControlsProps } from "./parts";

const SPEEDS = [1, 5, 15, 30, 60];
const ACCESS_LEVELS = ["undecided", "always", "foreground", "approximate", "denied"] as const;

const RUNNING_CADENCE = 168;
const CADENCES = [0, 110, RUNNING_CADENCE, 185];
const HEART_RATES_BPM = [70, 120, 150, 175];

export function RecordingControls(props: ControlsProps) {
  return (
    <>
      <GpsControls {...props} />
      <SensorControls {...props} />
    </>
  );
}

function SensorControls({
  device: { location, stepCounter, straps, voice },
  replay,
}: ControlsProps) {
  const { cadence } = useStore(stepCounter.state);
  const { isTracking } = useStore(location.state);
  const isStanding = useStore(replay.state, (state) => state.isStanding || state.fraction === 1);
  const lastCue = useStore(voice.spoken).at(-1);
  const [bpm, setBpm] = useState(150);
  const isRunning = isTracking && !isStanding;

  useEffect(
    () => stepCounter.setCadence(isRunning ? RUNNING_CADENCE : 0),
    [stepCounter, isRunning],
  );
  useEffect(() => {
    const timer = setInterval(() => straps.beat(bpm), 100);
    return () => clearInterval(timer);
  }, [straps, bpm]);

  return (
    <Panel title="Sensors and voice">
      <Choice
        label="Steps a minute"
        options={CADENCES}
        value={cadence}
        onChange={stepCounter.setCadence}
      />
      <Choice
        label="Strap's heart rate"
        options={HEART_RATES_BPM}
        value={bpm}
        onChange={(value) => setBpm(value)}
      />
      <p>{lastCue ?? "Voice cues are written here."}</p>
    </Panel>
  );
}

function GpsControls({ device: { location, foreground }, replay }: ControlsProps) {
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
