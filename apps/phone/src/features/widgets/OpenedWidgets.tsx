import { useEffect, useEffectEvent } from "react";
import { useSession } from "../../data/hooks";
import { useAppNavigation } from "../../navigation/navigation";
import { recorderOf } from "../recording/recorder";
import { LINKS } from "./links";

/** Opens the screen of a widget or lock screen that was tapped. */
export function OpenedWidgets(): null {
  const session = useSession();
  const navigation = useAppNavigation();

  const follow = useEffectEvent((url: string) => {
    const isRecording = recorderOf(session).state.getState().progress !== null;
    if (url === LINKS.today) navigation.navigate("Tabs", { screen: "Home" }, { pop: true });
    if (url === LINKS.territory) navigation.navigate("Territory");
    if (url === LINKS.recording && isRecording) {
      navigation.navigate("Recording", undefined, { pop: true });
    }
  });
  useEffect(() => session.device.widgets.onOpened(follow), [session]);
  return null;
}
