import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "./src/app/App";
import { createCore } from "./src/app/createCore";
import { buildSetting } from "./src/native/base/buildSetting";
import { createNativeDevice } from "./src/native/nativeDevice";

const serverUrl = buildSetting("serverUrl");
if (!serverUrl)
  throw new Error(
    "This build has no server address. Put STOMP_SERVER_URL in apps/phone/.env and build again.",
  );

// At module level, because the system may start the app for a GPS fix without mounting any screen.
const core = createCore(createNativeDevice(serverUrl));

registerRootComponent(() => createElement(App, { core }));
