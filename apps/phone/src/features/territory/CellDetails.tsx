import { hasPartialDomain, metresToTake } from "@stomp/rules/territory/cellView";
import { CELL_SIZE_M } from "@stomp/rules/territory/grid";
import { metresOfWeight } from "@stomp/rules/territory/shares";
import { StyleSheet, View } from "react-native";
import { useAthleteName } from "../../i18n/athleteName";
import { useFormat, useTexts } from "../../i18n/wording";
import { Column, Row } from "../../ui/layout";
import { Text } from "../../ui/Text";
import type { Cell } from "./cellCache";
import { ownPaint, rivalPaint, usePalette } from "./paint";
import { territoryTexts } from "./texts";

export function CellDetails({ cell }: { cell: Cell }) {
  const t = useTexts(territoryTexts);
  const format = useFormat();
  const nameOf = useAthleteName();
  const { owner, isPrivate, ownWeight, totalWeight } = cell;

  function title(): string {
    const [strongest] = cell.rivals;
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
    const passCount = Math.ceil(metresToTake(cell) / CELL_SIZE_M);
    return `${share} ${owner === "you" ? t("fades") : t("toTake", { count: passCount })}`;
  }

  return (
    <Column gap={8} aria-live="polite">
      <Row justify="space-between">
        <Text variant="heading">{title()}</Text>
        {hasPartialDomain(cell) && <Text variant="caption">{t("partialDomain")}</Text>}
        {isPrivate && <Text variant="caption">{t("onlyYou")}</Text>}
      </Row>
      <ShareBar cell={cell} />
      <Text variant="caption">{explanation()}</Text>
    </Column>
  );
}

function ShareBar({ cell: { rivals, ownWeight, totalWeight, isPrivate } }: { cell: Cell }) {
  const palette = usePalette();
  const shares = rivals.map(({ athlete, weight }) => ({
    weight,
    paint: rivalPaint(athlete, palette),
  }));
  if (!isPrivate && ownWeight > 0) shares.push({ weight: ownWeight, paint: ownPaint(palette) });
  return (
    <Row gap={2} style={[styles.bar, { backgroundColor: palette.line }]}>
      {shares
        .sort((a, b) => b.weight - a.weight)
        .map(({ weight, paint }, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              { width: `${(100 * weight) / totalWeight}%`, backgroundColor: paint.stroke },
            ]}
          />
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { height: 12, borderRadius: 4, overflow: "hidden" },
});
