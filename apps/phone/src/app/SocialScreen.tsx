import { RecentActivities } from "../features/activities/RecentActivities";
import { useTexts } from "../i18n/wording";
import { Screen } from "../ui/Screen";
import { appTexts } from "./texts";

export function SocialScreen() {
  return (
    <Screen title={useTexts(appTexts)("Social")}>
      <RecentActivities />
    </Screen>
  );
}
