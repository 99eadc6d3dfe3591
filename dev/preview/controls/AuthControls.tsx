import type { ReactNode } from "react";
import type { ControlsProps } from "./parts";

export const AuthControls: (props: ControlsProps) => ReactNode = () => null;
