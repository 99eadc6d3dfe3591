import { AuthControls } from "./AuthControls";
import { ImportsControls } from "./ImportsControls";
import { MediaControls } from "./MediaControls";
import { NotificationsControls } from "./NotificationsControls";
import type { ControlsProps } from "./parts";
import { PaymentsControls } from "./PaymentsControls";
import { PhoneControls } from "./PhoneControls";
import { RecordingControls } from "./RecordingControls";
import { ServerControls } from "./ServerControls";
import { WatchControls } from "./WatchControls";
import { WidgetControls } from "./WidgetControls";

const PANELS = [
  ServerControls,
  RecordingControls,
  PhoneControls,
  AuthControls,
  ImportsControls,
  MediaControls,
  NotificationsControls,
  PaymentsControls,
  WatchControls,
  WidgetControls,
];

export function Controls(props: ControlsProps) {
  return PANELS.map((Panels, index) => <Panels key={index} {...props} />);
}
