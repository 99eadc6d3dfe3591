import { clearWidgets, keepWidgetsFresh } from "../../features/widgets/homeWidgets";
import { hideLockScreen, showRecordingOnLockScreen } from "../../features/widgets/lockScreen";
import { OpenedWidgets } from "../../features/widgets/OpenedWidgets";
import type { Area } from "./area";

export const widgets: Area = {
  start(session) {
    const stopWidgets = keepWidgetsFresh(session);
    const stopLockScreen = showRecordingOnLockScreen(session);
    return () => {
      stopWidgets();
      stopLockScreen();
    };
  },
  signOut: (session) => Promise.all([clearWidgets(session), hideLockScreen(session)]),
  slots: { overlay: OpenedWidgets },
};
