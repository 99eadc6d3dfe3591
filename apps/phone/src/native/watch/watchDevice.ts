import { Linking } from "react-native";
import type { WatchDevice, Widgets } from "../../device/watch";
import { lockScreen } from "./lockScreen";
import { showWidget } from "./showWidget";
import { watchLink } from "./watchLink";

export function createWatchDevice(): WatchDevice {
  return { watch: watchLink, widgets: { show: showWidget, onOpened: followLinks() }, lockScreen };
}

/** The latest link waits until there are screens to open. */
function followLinks(): Widgets["onOpened"] {
  let waitingUrl: string | null = null;
  let listener: ((url: string) => void) | null = null;

  function receive(url: string | null): void {
    waitingUrl = listener ? null : url;
    if (url) listener?.(url);
  }
  void Linking.getInitialURL().then(receive);
  Linking.addEventListener("url", ({ url }) => receive(url));

  return (newListener) => {
    listener = newListener;
    receive(waitingUrl);
    return () => (listener = null);
  };
}
