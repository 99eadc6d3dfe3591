import type { WidgetFace } from "@stomp/phone/src/device/watch";
import { useStore } from "zustand";
import { Panel, type ControlsProps } from "./parts";

const LINES_STYLE = { whiteSpace: "pre-line", textAlign: "left" } as const;

/** What the widgets and the lock screen say. Pressing one taps it. */
export function WidgetControls({ device: { widgets, lockScreen } }: ControlsProps) {
  const timelines = useStore(widgets.shown);
  const live = useStore(lockScreen.shown);
  return (
    <Panel title="Widgets and lock screen">
      {Object.entries(timelines).map(([name, { now }]) => (
        <button key={name} style={LINES_STYLE} onClick={() => widgets.tap(now)}>
          {textOf(now)}
        </button>
      ))}
      {live && (
        <button style={LINES_STYLE} onClick={() => widgets.tap(live)}>
          {`${live.title}\n${[live.time, live.distance, live.tempo, live.cells].join(" · ")}`}
        </button>
      )}
    </Panel>
  );
}

function textOf({ title, figure, caption, gauges, footer }: WidgetFace): string {
  return [title, `${figure} ${caption}`, ...gauges.map(({ label }) => label), footer].join("\n");
}
