import type { Totals } from "@stomp/rules/store/totals";
import { useFormat, useTexts } from "../../i18n/wording";
import { Card } from "../../ui/Card";
import { Divider, Row } from "../../ui/layout";
import { signed } from "../../ui/signed";
import { Text } from "../../ui/Text";
import { storeTexts } from "./texts";

export function TotalsCard({ totals }: { totals: Totals & { currency: string } }) {
  const t = useTexts(storeTexts);
  const format = useFormat();
  const money = (cents: number) => format.money(cents, totals.currency);
  return (
    <Card style={{ gap: 8 }}>
      <Amount label={t("items")} value={money(totals.itemsCents)} />
      <Amount
        label={t("shipping")}
        value={totals.shippingCents > 0 ? money(totals.shippingCents) : t("free")}
      />
      {totals.creditsCents > 0 && (
        <Amount label={t("credits")} value={signed(-totals.creditsCents, money)} />
      )}
      <Divider />
      <Row justify="space-between" accessible>
        <Text variant="heading">{t("total")}</Text>
        <Text variant="number">{money(totals.moneyCents)}</Text>
      </Row>
    </Card>
  );
}

function Amount({ label, value }: { label: string; value: string }) {
  return (
    <Row justify="space-between" accessible>
      <Text colour="muted">{label}</Text>
      <Text>{value}</Text>
    </Row>
  );
}
