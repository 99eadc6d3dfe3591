import NavigationOff from "lucide-react-native/icons/navigation-off";
import { useStore } from "zustand";
import { useSession } from "../../data/hooks";
import { useFormat, useTexts } from "../../i18n/wording";
import { Banner } from "../../ui/Banner";
import { courseCheckOf } from "./following";
import { routeTexts } from "./texts";

export function OffCourseBanner() {
  const t = useTexts(routeTexts);
  const format = useFormat();
  const { status, gapM } = useStore(courseCheckOf(useSession()));
  if (status !== "offCourse") return null;
  return (
    <Banner
      tone="warning"
      icon={NavigationOff}
      title={t("offCourse")}
      body={t("gap", { distance: format.shortDistance(gapM) })}
    />
  );
}
