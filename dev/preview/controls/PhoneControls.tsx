import { useState } from "react";
import { useStore } from "zustand";
import { Choice, Panel, Toggle, type ControlsProps } from "./parts";

const SIZES = ["390 × 844", "360 × 640"];

export function PhoneControls({ device: { connectivity, foreground } }: ControlsProps) {
  const [size, setSize] = useState(SIZES[0]!);

  function resize(newSize: string): void {
    const [width, height] = newSize.split(" × ");
    Object.assign(window.frameElement!, { width, height });
    setSize(newSize);
  }

  return (
    <Panel title="Phone">
      <Toggle label="Online" isOn={useStore(connectivity.state)} onChange={connectivity.set} />
      <Toggle label="App on screen" isOn={useStore(foreground.state)} onChange={foreground.set} />
      <Choice label="Size" options={SIZES} value={size} onChange={resize} />
      <button onClick={() => window.parent.location.reload()}>Kill and restart the app</button>
      <a href="?phone=second" target="_blank">
        Open a second phone
      </a>
    </Panel>
  );
}
