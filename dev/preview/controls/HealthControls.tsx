import type { ReactNode } from "react";
import type { ControlsProps } from "./parts";

export const HealthControls: (props: ControlsProps) => ReactNode = () => null;
