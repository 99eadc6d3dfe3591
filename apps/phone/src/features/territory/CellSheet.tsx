import { metresToTake } from "@stomp/rules/territory/cellView";
import { metresOfWeight } from "@stomp/rules/territory/shares";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAthleteName } from "../../i18n/athleteName";
import { commonTexts } from "../../i18n/commonTexts";
import { useFormat, useTexts } from "../../i18n/wording";
import { IconButton } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Column, Row } from "../../ui/layout";
import { Text } from "../../ui/Text";
import { useTheme } from "../../ui/theme";
import type { Cell } from "./cellCache";
import { colourOfAthlete, hasPartialDomain } from "./cellShapes";
import { territoryTexts } from "./texts";

export function CellSheet({
  cell,
  onClose,
  children,
}: {
  cell: Cell;
  onClose(): void;
  children?: ReactNode;
}) {
  const t = useTexts(territoryTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const nameOf = useAthleteName();
  const {
    owner,
    isPrivate,
    ownWeight,
    totalWeight,
    rivals: [strongest],
  } = cell;

  function title(): string {
    if (owner === "you") return t("heldByYou");
    if (owner === "rival" && strongest) return t("heldBy", { name: nameOf(strongest.athlete) });
    if (isPrivate) return t("privateCell");
    return t(totalWeight > 0 ? "contested" : "unclaimed");
  }

  function explanation(): string {
    if (isPrivate)
      return t("privateBody", { distance: format.shortDistance(metresOfWeight(ownWeight)) });
    if (totalWeight === 0) return t("unclaimedBody");
    const share = t("yourShare", { share: format.percent(ownWeight / totalWeight) });
    return `${share} ${owner === "you" ? t("fades") : t("toTake", { distance: format.shortDistance(metresToTake(cell)) })}`;
  }

  return (
    <Card style={styles.sheet}>
      <Row>
        <Column gap={0} fills>
          <Text variant="heading">{title()}</Text>
          {hasPartialDomain(cell) && <Text variant="caption">{t("partialDomain")}</Text>}
          {isPrivate && <Text variant="caption">{t("onlyYou")}</Text>}
        </Column>
        <IconButton icon={X} label={common("close")} onPress={onClose} />
      </Row>
      {totalWeight > 0 && <ShareBar cell={cell} />}
      <Text variant="caption">{explanation()}</Text>
      {children}
    </Card>
  );
}

function ShareBar({ cell: { rivals, ownWeight, totalWeight, isPrivate } }: { cell: Cell }) {
  const { colours } = useTheme();
  const shares = rivals.map(({ athlete, weight }) => ({
    weight,
    colour: colours[colourOfAthlete(athlete)],
  }));
  if (!isPrivate) shares.push({ weight: ownWeight, colour: colours.accent });
  return (
    <Row gap={2} style={[styles.bar, { backgroundColor: colours.line }]}>
      {shares
        .sort((a, b) => b.weight - a.weight)
        .map(({ weight, colour }, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              { width: `${(100 * weight) / totalWeight}%`, backgroundColor: colour },
            ]}
          />
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    paddingBottom: 32,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  bar: { height: 12, borderRadius: 4, overflow: "hidden" },
});
