import { BarlowCondensed_700Bold } from "@expo-google-fonts/barlow-condensed/700Bold";
import { AppContent } from "@stomp/phone/src/app/App";
import { createCore } from "@stomp/phone/src/app/createCore";
import { NUMBER_FONT } from "@stomp/phone/src/ui/Text";
import { registerRootComponent } from "expo";
import { loadAsync } from "expo-font";
import { createRoot } from "react-dom/client";
import { startGpsReplay } from "../device/gpsReplay";
import { createDeviceStandIns } from "../device/standIns";
import { createStandInTools, type StandInTools } from "../device/standInTools";
import { SystemDialog } from "../device/SystemDialog";
import { createBrowserHost } from "./browserHost";
import { Controls } from "./controls/Controls";
import { SystemBars } from "./SystemBars";

const FIRST_REPLAY_SPEED = 30;

export async function startPhone(controlsElement: Element): Promise<void> {
  const tools = createStandInTools(createBrowserHost(new URLSearchParams(location.search)));
  const controls = createRoot(controlsElement);
  controls.render(<p>Waiting for the dev server. Its first start builds the demo town.</p>);
  await Promise.all([loadAsync(NUMBER_FONT, BarlowCondensed_700Bold), adoptServerClock(tools)]);

  const device = createDeviceStandIns(tools);
  const replay = startGpsReplay(device.location, tools, FIRST_REPLAY_SPEED);
  const core = createCore(device);
  controls.render(<Controls device={device} tools={tools} replay={replay} />);
  registerRootComponent(() => (
    <SystemBars>
      <AppContent core={core} />
      <SystemDialog tools={tools} />
    </SystemBars>
  ));
}

async function adoptServerClock(tools: StandInTools): Promise<void> {
  try {
    await tools.moveClockTo(0);
  } catch {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    await adoptServerClock(tools);
  }
}
