import type { ReactNode } from "react";
import type { ControlsProps } from "./parts";

export const WatchControls: (props: ControlsProps) => ReactNode = () => null;
