import type { ChampionshipDetail } from "@stomp/contract/championships/schemas";
import Trophy from "lucide-react-native/icons/trophy";
import { useFormat, useTexts } from "../../i18n/wording";
import { Card } from "../../ui/Card";
import { Celebrate } from "../../ui/Celebrate";
import { Icon } from "../../ui/Icon";
import { Column, Row } from "../../ui/layout";
import { Text } from "../../ui/Text";
import { useTheme } from "../../ui/theme";
import { championshipTexts } from "./texts";
import { useScoreFigure, useStateText } from "./wording";

/** The athlete's place once it means something, and until then the prize. */
export function Headline({ championship }: { championship: ChampionshipDetail }) {
  const { kind, state, prize, entry } = championship;
  const t = useTexts(championshipTexts);
  const format = useFormat();
  const { value, unit } = useScoreFigure(kind, entry?.score ?? 0);
  const hasScore = kind === "team" ? state !== "open" : Boolean(entry?.score);
  const place = hasScore && state !== "cancelled" && entry?.place;
  return (
    <Card style={{ backgroundColor: useTheme().colours.accent }}>
      <Row gap={16} accessible>
        {place ? (
          <Celebrate from={0} count={entry?.prize === "unclaimed" ? 1 : 0}>
            <Text variant="numberHero" colour="onAccent">{`#${format.number(place)}`}</Text>
          </Celebrate>
        ) : (
          <Icon icon={Trophy} colour="onAccent" size={44} />
        )}
        <Column gap={0} fills>
          <Text variant="caption" colour="onAccent">
            {place ? t(kind === "team" ? "yourPart" : "yourScore") : t("prize")}
          </Text>
          <Text variant={place ? "number" : "heading"} colour="onAccent">
            {place ? `${value} ${unit}` : prize}
          </Text>
          <Text variant="label" colour="onAccent">
            {useStateText(championship)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
