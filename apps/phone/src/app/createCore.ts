import { focusManager, onlineManager } from "@tanstack/react-query";
import { createAuth } from "../data/auth";
import type { Device } from "../device/device";
import type { Core } from "./areas/area";
import { areas } from "./areas/areas";

/** Call it once, while the entry file loads. It needs no screen and no network. */
export function createCore(device: Device): Core {
  onlineManager.setEventListener((setOnline) => device.connectivity.subscribe(setOnline));
  focusManager.setEventListener((setFocused) => device.foreground.subscribe(setFocused));

  const core = { device, auth: createAuth(device, areas) };
  for (const area of areas) area.listen?.(core);
  void core.auth.resume();
  return core;
}
