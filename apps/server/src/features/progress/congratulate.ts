import {
  achievementUnlocked,
  levelReached,
  missionDone,
} from "@stomp/contract/progress/notifications";
import type { Progress } from "@stomp/contract/progress/records";
import { earnedAchievements } from "@stomp/rules/progress/achievements";
import type { Mission } from "@stomp/rules/progress/missions";
import type { Db } from "../../db/database";
import { deliver, noticesOf } from "../../notifications/notify";

type Advance = {
  userId: string;
  nowMs: number;
  before: Progress;
  after: Progress;
  doneMissions: Mission[];
};

export function congratulate(
  db: Db,
  { userId, nowMs, before, after, doneMissions }: Advance,
): Promise<void> {
  const news = { userIds: [userId], nowMs };
  const notices = doneMissions.flatMap((params) => noticesOf(missionDone, { ...news, params }));

  // An imported history can unlock a dozen things at once, so unread notices merge.
  const merging = { ...news, groupKey: "latest" };
  const newCodes = earnedAchievements(after.feats).filter((code) => !(code in before.unlockedAtMs));
  if (newCodes.length > 0) {
    const params = { code: newCodes.at(-1)! };
    notices.push(...noticesOf(achievementUnlocked, { ...merging, params, count: newCodes.length }));
  }
  const level = after.feats.peakLevel;
  if (level > before.feats.peakLevel)
    notices.push(...noticesOf(levelReached, { ...merging, params: { level } }));
  return deliver(db, notices);
}
