import type { ReactNode } from "react";
import type { ControlsProps } from "./parts";

export const PaymentsControls: (props: ControlsProps) => ReactNode = () => null;
