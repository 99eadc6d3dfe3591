import type { ComponentType } from "react";
import type { Auth } from "../../data/auth";
import type { SessionPart } from "../../data/session";
import type { Device } from "../../device/device";
import type { RouteName, ScreenProps } from "../../navigation/navigation";
import type { NotificationView } from "../../navigation/notificationViews";
import type { SlotFillers } from "../../navigation/slots";

export type Screens = { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };

/** What the screens, the background tasks and the watch share. */
export type Core = { device: Device; auth: Auth };

/** What one area of the product plugs into the app. */
export type Area = SessionPart & {
  screens?: Screens;
  /** Screens that rise over the others, for adding and editing. */
  sheets?: Screens;
  slots?: SlotFillers;
  /** One for each kind of notification that the area sends. */
  notifications?: NotificationView[];
  /** Runs while the entry file loads, for what the system may deliver with no screen mounted. */
  listen?(core: Core): void;
};
