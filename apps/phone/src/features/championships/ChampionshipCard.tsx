import type { ChampionshipSummary } from "@stomp/contract/championships/schemas";
import Ticket from "lucide-react-native/icons/ticket";
import Trophy from "lucide-react-native/icons/trophy";
import User from "lucide-react-native/icons/user";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { Icon, IconDisc } from "../../ui/Icon";
import { Column, Row } from "../../ui/layout";
import { Pill } from "../../ui/Pill";
import { Text } from "../../ui/Text";
import { entryTexts } from "./entryTexts";
import { championshipTexts } from "./texts";
import { KIND_LOOKS, useFeeText, useStateText } from "./wording";

type ChampionshipCardProps = {
  championship: ChampionshipSummary;
  opens: "Championship" | "ManageChampionship";
};

export function ChampionshipCard({ championship, opens }: ChampionshipCardProps) {
  const { id, kind, name, state, prize, entrantCount, capacity, entryState } = championship;
  const t = useTexts(championshipTexts);
  const entryText = useTexts(entryTexts);
  const format = useFormat();
  const { navigate } = useAppNavigation();
  return (
    <Card onPress={() => navigate(opens, { id })}>
      <Row>
        <IconDisc {...KIND_LOOKS[kind]} size={48} />
        <Column gap={0} fills>
          <Text variant="caption">{t(kind)}</Text>
          <Text variant="heading">{name}</Text>
          <Text variant="label" colour={state === "live" ? "accent" : "muted"}>
            {useStateText(championship)}
          </Text>
        </Column>
      </Row>
      <Row gap={8}>
        <Icon icon={Trophy} colour="gold" size={18} />
        <Text numberOfLines={2}>{prize}</Text>
      </Row>
      <Row gap={8} wraps>
        <Pill isSmall icon={Ticket} label={useFeeText(championship)} />
        <Pill
          isSmall
          icon={User}
          label={t("taken", { taken: format.number(entrantCount), total: format.number(capacity) })}
        />
        {entryState && (
          <Pill isSmall isStrong={entryState === "valid"} label={entryText(entryState)} />
        )}
      </Row>
    </Card>
  );
}
