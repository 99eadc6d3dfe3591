import type { ReactNode } from "react";
import type { ControlsProps } from "./parts";

export const MediaControls: (props: ControlsProps) => ReactNode = () => null;
