import type { Appearance } from "@stomp/contract/account/schemas";
import { commonTexts } from "./commonTexts";
import { useTexts } from "./wording";

export function useAthleteName(): (athlete: Appearance) => string {
  const common = useTexts(commonTexts);
  return (athlete) => (athlete.kind === "named" ? athlete.name : common("athlete"));
}
