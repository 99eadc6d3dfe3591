import { LevelCard } from "../features/progress/LevelCard";
import { useTexts } from "../i18n/wording";
import { Screen } from "../ui/Screen";
import { appTexts } from "./texts";

export function CompeteScreen() {
  return (
    <Screen title={useTexts(appTexts)("Compete")}>
      <LevelCard />
    </Screen>
  );
}
