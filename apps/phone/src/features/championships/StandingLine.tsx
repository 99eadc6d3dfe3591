import type { ChampionshipSummary, Standing } from "@stomp/contract/championships/schemas";
import Users from "lucide-react-native/icons/users";
import { useAthleteName } from "../../i18n/athleteName";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Avatar, Emblem } from "../../ui/Avatar";
import { IconDisc } from "../../ui/Icon";
import { PlaceRow } from "../../ui/PlaceRow";
import { Touchable } from "../../ui/Touchable";
import { useScoreFigure } from "./wording";

type StandingLineProps = {
  championship: Pick<ChampionshipSummary, "id" | "kind">;
  standing: Standing;
  note?: string;
};

export function StandingLine({
  championship: { id, kind },
  standing: { place, score, isMine, competitor },
  note,
}: StandingLineProps) {
  const common = useTexts(commonTexts);
  const nameOf = useAthleteName();
  const { navigate } = useAppNavigation();
  const row = { place, isMine, note, ...useScoreFigure(kind, score) };
  if (competitor.kind !== "team") {
    return (
      <PlaceRow
        {...row}
        picture={<Avatar athlete={competitor} size={36} />}
        name={isMine ? common("you") : nameOf(competitor)}
      />
    );
  }

  const { id: teamId, name } = competitor;
  if (!teamId)
    return (
      <PlaceRow {...row} picture={<IconDisc icon={Users} colour="muted" size={36} />} name={name} />
    );
  return (
    <Touchable onPress={() => navigate("TeamResult", { id, teamId })}>
      <PlaceRow {...row} picture={<Emblem group={{ id: teamId, name }} size={36} />} name={name} />
    </Touchable>
  );
}
