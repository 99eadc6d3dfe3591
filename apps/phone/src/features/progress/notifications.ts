import {
  achievementUnlocked,
  levelReached,
  missionDone,
} from "@stomp/contract/progress/notifications";
import { SKIN_UNLOCK_LEVELS } from "@stomp/rules/progress/skins";
import Award from "lucide-react-native/icons/award";
import ChevronsUp from "lucide-react-native/icons/chevrons-up";
import Target from "lucide-react-native/icons/target";
import { defineNotificationView } from "../../navigation/notificationViews";
import { achievementTexts } from "./achievementTexts";
import { missionTexts, missionTitle } from "./missionTexts";
import { progressTexts } from "./texts";

const unlocksSkin = (level: number) => Object.values(SKIN_UNLOCK_LEVELS).includes(level);

export const progressNotifications = [
  defineNotificationView({
    kind: missionDone,
    topic: "game",
    icon: Target,
    colour: "green",
    texts: missionTexts,
    switchText: "switch",
    describe: (t, { params, format }) => ({
      title: t("notice", { xp: params.rewardXp }),
      body: missionTitle(t, format, params),
    }),
    opens: () => ({ name: "Missions" }),
  }),
  defineNotificationView({
    kind: achievementUnlocked,
    topic: "game",
    icon: Award,
    colour: "gold",
    texts: achievementTexts,
    switchText: "title",
    describe: (t, { params, count }) => ({ title: t("notice", { count }), body: t(params.code) }),
    opens: () => ({ name: "Achievements" }),
  }),
  defineNotificationView({
    kind: levelReached,
    topic: "game",
    icon: ChevronsUp,
    colour: "accent",
    texts: progressTexts,
    switchText: "levelSwitch",
    describe: (t, { params }) => ({
      title: t("levelReached", params),
      body: unlocksSkin(params.level) ? t("skinWaiting") : undefined,
    }),
    opens: ({ level }) => (unlocksSkin(level) ? { name: "Skins" } : { name: "Progress" }),
  }),
];
