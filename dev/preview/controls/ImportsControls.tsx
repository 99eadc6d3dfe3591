import type { ReactNode } from "react";
import type { ControlsProps } from "./parts";

export const ImportsControls: (props: ControlsProps) => ReactNode = () => null;
