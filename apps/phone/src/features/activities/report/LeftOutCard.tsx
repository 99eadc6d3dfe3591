import { groupBy } from "@stomp/rules/lists";
import type { Analysis } from "@stomp/rules/recording/analyser";
import LocateOff from "lucide-react-native/icons/locate-off";
import { useFormat, useTexts } from "../../../i18n/wording";
import { Banner } from "../../../ui/Banner";
import { Text } from "../../../ui/Text";
import { reportTexts } from "./texts";

export function LeftOutCard({ analysis: { acceptedCount, exclusions } }: { analysis: Analysis }) {
  const t = useTexts(reportTexts);
  const format = useFormat();
  const total = format.number(acceptedCount + exclusions.length);
  if (exclusions.length === 0) {
    return (
      acceptedCount > 1 && (
        <Text variant="caption" isCentred>
          {t("noneLeftOut", { total })}
        </Text>
      )
    );
  }

  const reasons = [...groupBy(exclusions, ({ reason }) => reason)].map(([reason, points]) =>
    t(reason, { points: format.number(points.length) }),
  );
  return (
    <Banner
      icon={LocateOff}
      title={t("leftOut", { excluded: format.number(exclusions.length), total })}
      body={reasons.join("\n")}
    />
  );
}
