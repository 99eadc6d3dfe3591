import type { RankingRow } from "@stomp/contract/rankings/endpoints";
import { useAthleteName } from "../../i18n/athleteName";
import { commonTexts } from "../../i18n/commonTexts";
import { useFormat, useTexts } from "../../i18n/wording";
import { Avatar } from "../../ui/Avatar";
import { PlaceRow } from "../../ui/PlaceRow";
import { useProfile } from "../account/profile";
import { rankingTexts } from "./texts";

export function RankingLine({ row: { place, xp, athlete, isMe } }: { row: RankingRow }) {
  const t = useTexts(rankingTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const nameOf = useAthleteName();
  const isNameShown = useProfile()?.consents.rankingVisible;
  return (
    <PlaceRow
      place={place}
      picture={<Avatar athlete={athlete} size={36} />}
      name={isMe ? common("you") : nameOf(athlete)}
      note={isMe && !isNameShown ? t("shownAsAthlete") : undefined}
      value={format.number(xp)}
      unit="XP"
      isMine={isMe}
    />
  );
}
