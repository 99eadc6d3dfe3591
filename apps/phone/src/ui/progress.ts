import type { ViewProps } from "react-native";

/** From 0 to 1. Nothing of nothing, which is NaN, counts as empty. */
export function filledPart(fraction: number): number {
  return Math.min(1, Math.max(0, fraction || 0));
}

/** What a screen reader says of a bar or a ring. */
export function progressProps(label: string, fraction: number): ViewProps {
  return {
    accessible: true,
    role: "progressbar",
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": 100,
    "aria-valuenow": Math.round(filledPart(fraction) * 100),
  };
}
