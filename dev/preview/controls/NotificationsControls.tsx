import type { ReactNode } from "react";
import type { ControlsProps } from "./parts";

export const NotificationsControls: (props: ControlsProps) => ReactNode = () => null;
