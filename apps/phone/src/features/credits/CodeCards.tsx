import type { CodeReport } from "@stomp/contract/credits/endpoints";
import { useMutation } from "@tanstack/react-query";
import Gift from "lucide-react-native/icons/gift";
import Share from "lucide-react-native/icons/share";
import { useDevice } from "../../device/context";
import { useFormat, useTexts } from "../../i18n/wording";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Stat, StatRow } from "../../ui/figures";
import { LeadCard } from "../../ui/LeadCard";
import { Text } from "../../ui/Text";
import { creditTexts } from "./texts";

/** A code, what it pays and what it has brought so far. */
export function CodeCards({ report }: { report: CodeReport }) {
  const t = useTexts(creditTexts);
  const format = useFormat();
  const money = (cents: number) => format.money(cents, report.currency);
  return (
    <>
      <LeadCard
        icon={Gift}
        title={inTwoHalves(report.code)}
        titleVariant="numberHero"
        body={t("terms", {
          reward: money(report.rewardCents),
          welcome: money(report.welcomeCents),
        })}
      />
      <Card>
        <StatRow>
          <Stat value={format.number(report.signUpCount)} label={t("signUps")} />
          <Stat value={format.number(report.conversionCount)} label={t("conversions")} />
          <Stat value={money(report.earnedCents)} label={t("earned")} />
        </StatRow>
      </Card>
      <Text variant="caption" isCentred>
        {t("noNames")}
      </Text>
    </>
  );
}

export function ShareCodeButton({
  report: { code, welcomeCents, currency },
}: {
  report: CodeReport;
}) {
  const t = useTexts(creditTexts);
  const { shareSheet } = useDevice();
  const invitation = t("invitation", {
    code: inTwoHalves(code),
    welcome: useFormat().money(welcomeCents, currency),
  });
  const share = useMutation({ mutationFn: () => shareSheet.shareText(invitation) });
  return <Button icon={Share} label={t("shareCode")} onPress={share.mutate} />;
}

function inTwoHalves(code: string): string {
  return `${code.slice(0, code.length / 2)} ${code.slice(code.length / 2)}`;
}
