import { createFakeWatch } from "./fakeWatch";
import { createFakeLockScreen, createFakeWidgets } from "./fakeWidgets";
import type { StandInTools } from "./standInTools";

export function createWatchStandIns(tools: StandInTools) {
  return {
    watch: createFakeWatch(tools),
    widgets: createFakeWidgets(),
    lockScreen: createFakeLockScreen(),
  };
}
