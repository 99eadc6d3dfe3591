import { RECORDED_SPORTS, type RecordedSport } from "@stomp/contract/recording/preferences";
import type { WatchPairing } from "@stomp/phone/src/device/watch";
import { createWording } from "@stomp/phone/src/i18n/wording";
import { moveBy } from "@stomp/rules/geo";
import { HOME, trackFrom } from "@stomp/rules/testing/tracks";
import { useState } from "react";
import { useStore } from "zustand";
import type { WatchFigures } from "../../device/fakeWatchApp";
import { Choice, Panel, type ControlsProps } from "./parts";

const PAIRINGS: WatchPairing[] = ["connected", "installed", "appMissing", "unpaired"];
const LEG_M = 500;
const HEART_RATE_BPM = 150;

export function WatchControls(props: ControlsProps) {
  const { watch } = props.device;
  const { figures, unconfirmed, hapticCount } = useStore(watch.app.state);
  const pairing = useStore(watch.pairing);
  const [sport, setSport] = useState<RecordedSport>("run");
  return (
    <Panel title="Watch">
      <Choice label="Link" options={PAIRINGS} value={pairing} onChange={watch.setPairing} />
      {figures ? (
        <Workout {...props} figures={figures} />
      ) : (
        <>
          <Choice<RecordedSport>
            label="Sport on the watch"
            options={RECORDED_SPORTS}
            value={sport}
            onChange={setSport}
          />
          <button onClick={() => watch.app.start(sport)}>Start on the watch</button>
        </>
      )}
      <p>
        Haptics: {hapticCount}. Waiting for the phone: {unconfirmed.length}.
      </p>
    </Panel>
  );
}

function Workout({ device, tools, figures }: ControlsProps & { figures: WatchFigures }) {
  const { app } = device.watch;
  const isOnWrist = useStore(app.state, ({ isFollowing }) => !isFollowing);
  const { format } = createWording(tools.locale, {}, tools.clock);
  const { sport, status, movingS, distanceM, speedMps, heartRateBpm, cells } = figures;
  const nextLeg = () =>
    trackFrom(moveBy(HOME, distanceM, 0))
      .east(LEG_M)
      .build();
  return (
    <>
      <p>The {isOnWrist ? "watch" : "phone"} records.</p>
      <h2>
        {format.duration(movingS)} · {format.distance(distanceM)}
      </h2>
      <p>
        {format.tempo(speedMps, sport)} · {heartRateBpm ?? "–"} bpm · cells: {cells}
      </p>
      {isOnWrist ? (
        <button onClick={() => app.travel(nextLeg())}>Carry it {LEG_M} m east</button>
      ) : (
        <button onClick={() => app.beat(HEART_RATE_BPM)}>Measure {HEART_RATE_BPM} bpm</button>
      )}
      {status === "paused" ? (
        <button onClick={() => app.press("resume")}>Resume on the watch</button>
      ) : (
        <button onClick={() => app.press("pause")}>Pause on the watch</button>
      )}
      <button onClick={() => app.press("finish")}>Finish on the watch</button>
    </>
  );
}
