import { ACHIEVEMENT_CODES } from "@stomp/rules/progress/achievements";
import * as z from "zod";
import { defineNotification } from "../notifications/kind";
import { mission } from "./records";

export const missionDone = defineNotification(
  "missionDone",
  mission.pick({ kind: true, period: true, target: true, rewardXp: true }),
);

export const achievementUnlocked = defineNotification(
  "achievementUnlocked",
  z.object({ code: z.enum(ACHIEVEMENT_CODES) }),
);

export const levelReached = defineNotification("levelReached", z.object({ level: z.int() }));
