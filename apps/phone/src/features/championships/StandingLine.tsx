import type { ChampionshipSummary, Standing } from "@stomp/contract/championships/schemas";
import Users from "lucide-react-native/icons/users";
import { useAthleteName } from "../../i18n/athleteName";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Avatar } from "../../ui/Avatar";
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

  const teamId = competitor.id;
  return (
    <Touchable disabled={!teamId} onPress={() => teamId && navigate("TeamResult", { id, teamId })}>
      <PlaceRow
        {...row}
        picture={<IconDisc icon={Users} colour="violet" size={36} />}
        name={competitor.name}
      />
    </Touchable>
  );
}
