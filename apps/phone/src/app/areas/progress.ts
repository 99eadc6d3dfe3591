import { AchievementsScreen } from "../../features/progress/AchievementsScreen";
import { MissionsScreen } from "../../features/progress/MissionsScreen";
import { progressNotifications } from "../../features/progress/notifications";
import { ProgressMenuRow, ProgressScreen } from "../../features/progress/ProgressScreen";
import { SkinsScreen } from "../../features/progress/SkinsScreen";
import { StreakScreen } from "../../features/progress/StreakScreen";
import { XpHistoryScreen } from "../../features/progress/XpHistoryScreen";
import type { Area } from "./area";

export const progress: Area = {
  screens: {
    Progress: ProgressScreen,
    Streak: StreakScreen,
    Missions: MissionsScreen,
    Achievements: AchievementsScreen,
    Skins: SkinsScreen,
    XpHistory: XpHistoryScreen,
  },
  slots: { menuProgress: ProgressMenuRow },
  notifications: progressNotifications,
};
