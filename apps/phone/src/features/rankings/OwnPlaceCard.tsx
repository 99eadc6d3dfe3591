import type { OwnStanding } from "@stomp/contract/rankings/endpoints";
import { METRES_PER_XP } from "@stomp/rules/progress/xp";
import { useFormat, useTexts } from "../../i18n/wording";
import { Card } from "../../ui/Card";
import { Column, Row } from "../../ui/layout";
import { Text } from "../../ui/Text";
import { useTheme } from "../../ui/theme";
import { rankingTexts } from "./texts";

export function OwnPlaceCard({
  standing: { place, xp, athleteCount, next },
}: {
  standing: OwnStanding;
}) {
  const t = useTexts(rankingTexts);
  const format = useFormat();

  function outlook(): string {
    if (place === null) return t("unrankedBody");
    if (!next) return t("leading");
    const gapXp = next.xp - xp + 1;
    return t("toPass", {
      xp: format.number(gapXp),
      place: format.number(next.place),
      distance: format.roundDistance(gapXp * METRES_PER_XP),
    });
  }

  return (
    <Card style={{ backgroundColor: useTheme().colours.accent, paddingVertical: 12 }}>
      <Row accessible>
        {place !== null && (
          <Text variant="numberHero" colour="onAccent">{`#${format.number(place)}`}</Text>
        )}
        <Column gap={0} fills>
          <Text variant="strong" colour="onAccent">
            {place === null ? t("unranked") : t("ofTier", { total: format.number(athleteCount) })}
          </Text>
          <Text variant="caption" colour="onAccent">
            {outlook()}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
