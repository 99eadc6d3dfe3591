import { createContext, use } from "react";
import { useTheme } from "./theme";

export const IsOnCardContext = createContext(false);

/** The ground of a control, which must stand out from whatever it lies on. */
export function useRaisedColour(): string {
  const { colours } = useTheme();
  return use(IsOnCardContext) ? colours.line : colours.card;
}
