import { dayInZone, MINUTE_MS, type Day } from "@stomp/rules/time";
import { useEffect, useState } from "react";
import { useDevice } from "../device/context";
import { useFormat } from "../i18n/wording";

/** The time, renewed at an interval and when the app comes back on screen. */
export function useNowMs(intervalMs = MINUTE_MS): number {
  const { clock, foreground } = useDevice();
  const [nowMs, setNowMs] = useState(() => clock.nowMs());
  useEffect(() => {
    const tick = () => setNowMs(clock.nowMs());
    const timer = setInterval(tick, intervalMs);
    const unsubscribe = foreground.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, foreground, intervalMs]);
  return nowMs;
}

export function useToday(): Day {
  return dayInZone(useNowMs(), useFormat().timeZone);
}
