import { MINUTE_MS, SECOND_MS } from "@stomp/rules/time";
import type { Unsubscribe } from "../device/base";
import type { Device } from "../device/device";
import { oneAtATime } from "./oneAtATime";

const FIRST_RETRY_MS = 2 * SECOND_MS;
const LONGEST_WAIT_MS = 5 * MINUTE_MS;

export type Sync = {
  /** Runs a round that starts after this call. Says whether it went through, and never throws. */
  run(): Promise<boolean>;
  /** Keeps syncing: on connecting, on opening the app, after a failure, and now and then. */
  start(): void;
  stop(): void;
};

export function retryDelayMs(failureCount: number): number {
  return Math.min(LONGEST_WAIT_MS, FIRST_RETRY_MS * 2 ** (failureCount - 1));
}

export function createSync(
  device: Pick<Device, "connectivity" | "foreground">,
  runRound: () => Promise<void>,
): Sync {
  const inTurn = oneAtATime();
  let waitingRound: Promise<boolean> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let subscriptions: Unsubscribe[] = [];
  let failureCount = 0;
  let isStopped = false;

  async function attempt(): Promise<boolean> {
    waitingRound = null;
    clearTimeout(timer);
    if (isStopped) return false;
    const isDone = await runRound().then(
      () => true,
      () => false,
    );
    failureCount = isDone ? 0 : failureCount + 1;
    if (!isStopped) timer = setTimeout(run, isDone ? LONGEST_WAIT_MS : retryDelayMs(failureCount));
    return isDone;
  }

  function run(): Promise<boolean> {
    return (waitingRound ??= inTurn(attempt));
  }

  return {
    run,
    start() {
      subscriptions = [device.connectivity, device.foreground].map((signal) =>
        signal.subscribe((isOn) => isOn && run()),
      );
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
