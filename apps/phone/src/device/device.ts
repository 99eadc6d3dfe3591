import type { AuthDevice } from "./auth";
import type { BaseDevice } from "./base";
import type { HealthDevice } from "./health";
import type { ImportsDevice } from "./imports";
import type { MediaDevice } from "./media";
import type { NotificationsDevice } from "./notifications";
import type { PaymentsDevice } from "./payments";
import type { RecordingDevice } from "./recording";
import type { WatchDevice } from "./watch";

/** Everything that touches the outside world. A function takes only the parts that it uses. */
export type Device = BaseDevice &
  AuthDevice &
  HealthDevice &
  ImportsDevice &
  MediaDevice &
  NotificationsDevice &
  PaymentsDevice &
  RecordingDevice &
  WatchDevice;
