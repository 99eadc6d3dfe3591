import type { Activity } from "@stomp/contract/activities/schemas";
import Flag from "lucide-react-native/icons/flag";
import { useState } from "react";
import { useTexts } from "../../../i18n/wording";
import { BottomSheet } from "../../../ui/BottomSheet";
import { Card } from "../../../ui/Card";
import { Column } from "../../../ui/layout";
import { ListRow } from "../../../ui/ListRow";
import { Text } from "../../../ui/Text";
import { activityTexts } from "../texts";

type XpCardProps = { activity: Activity; isEstimate: boolean };

/** The cells and points won. A press tells what became of the other cells crossed. */
export function XpCard({ activity: { cells, xp }, isEstimate }: XpCardProps) {
  const t = useTexts(activityTexts);
  const [isExplained, setIsExplained] = useState(false);
  const hasCells = Object.values(cells).some((count) => count > 0);
  const title = hasCells ? t("cellOutcomes", cells) : t("noCells");
  const details = isEstimate && hasCells ? [t("xpSum", xp), t("estimate")] : [t("xpSum", xp)];
  return (
    <Card isFlush>
      <ListRow
        icon={Flag}
        iconColour="accent"
        title={title}
        detail={details.join("\n")}
        onPress={() => setIsExplained(true)}
      />
      {isExplained && (
        <BottomSheet title={title} onClose={() => setIsExplained(false)}>
          <Column gap={8} style={{ paddingHorizontal: 16, paddingBottom: 16 }}>
            <Text>{t("xpRule")}</Text>
            {!hasCells && <Text>{t("captureRule")}</Text>}
            {cells.defended > 0 && <Text>{t("defended", { count: cells.defended })}</Text>}
            {cells.private > 0 && <Text>{t("private", { count: cells.private })}</Text>}
          </Column>
        </BottomSheet>
      )}
    </Card>
  );
}
