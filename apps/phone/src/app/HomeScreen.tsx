import Menu from "lucide-react-native/icons/menu";
import { useSession } from "../data/hooks";
import { RecentActivities } from "../features/activities/RecentActivities";
import { LevelCard } from "../features/progress/LevelCard";
import { MissionsSection } from "../features/progress/MissionsSection";
import { StreakPill } from "../features/progress/StreakPill";
import { commonTexts } from "../i18n/commonTexts";
import { useFormat, useTexts } from "../i18n/wording";
import { useAppNavigation } from "../navigation/navigation";
import { Slot } from "../navigation/slots";
import { IconButton } from "../ui/Button";
import { Screen } from "../ui/Screen";
import { useToday } from "../ui/useNow";
import { SyncNotice } from "./SyncNotice";
import { appTexts } from "./texts";

export function HomeScreen() {
  const t = useTexts(appTexts);
  const common = useTexts(commonTexts);
  const navigation = useAppNavigation();
  const date = useFormat().day(useToday());
  const actions = (
    <>
      <StreakPill />
      <Slot name="homeHeader" />
      <IconButton icon={Menu} label={t("menu")} onPress={() => navigation.navigate("Menu")} />
    </>
  );
  return (
    <Screen
      overline={date}
      title={common("today")}
      actions={actions}
      onRefresh={useSession().sync.run}
    >
      <SyncNotice />
      <Slot name="homeNotices" />
      <LevelCard />
      <Slot name="homeCards" />
      <MissionsSection />
      <RecentActivities />
    </Screen>
  );
}
