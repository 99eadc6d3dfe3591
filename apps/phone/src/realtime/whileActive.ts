import type { Session } from "../data/session";
import type { Unsubscribe } from "../device/base";

/** Keeps something running whenever the app is on screen, online and still signed in. */
export function whileActive({ device, signIn }: Session, start: () => Unsubscribe): Unsubscribe {
  const conditions = { isOnline: false, isOnScreen: false, isSignedIn: true };
  let stop: Unsubscribe | null = null;

  function update(change: Partial<typeof conditions>): void {
    Object.assign(conditions, change);
    if (Object.values(conditions).every(Boolean)) {
      stop ??= start();
    } else {
      stop?.();
      stop = null;
    }
  }

  const subscriptions = [
    device.connectivity.subscribe((isOnline) => update({ isOnline })),
    device.foreground.subscribe((isOnScreen) => update({ isOnScreen })),
    signIn.subscribe(({ hasEnded }) => update({ isSignedIn: !hasEnded })),
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    update({ isSignedIn: false });
  };
}
