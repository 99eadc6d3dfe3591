import type { Activity } from "@stomp/contract/activities/schemas";
import Flag from "lucide-react-native/icons/flag";
import { useTexts } from "../../../i18n/wording";
import { Card } from "../../../ui/Card";
import { Icon } from "../../../ui/Icon";
import { Column, Row } from "../../../ui/layout";
import { Text } from "../../../ui/Text";
import { activityTexts } from "../texts";

/** What became of each cell crossed, and where each point comes from. */
export function XpCard({
  activity: { cells, xp },
  isEstimate,
}: {
  activity: Activity;
  isEstimate: boolean;
}) {
  const t = useTexts(activityTexts);
  const hasCells = Object.values(cells).some((count) => count > 0);
  return (
    <Card>
      <Row align="flex-start">
        <Icon icon={Flag} colour="accent" size={22} />
        <Column gap={2} fills>
          <Text variant="strong">{hasCells ? t("cellOutcomes", cells) : t("noCells")}</Text>
          <Text variant="caption" colour="text">
            {t("xpSum", xp)}
          </Text>
          <Text variant="caption">{t("xpRule")}</Text>
          {cells.defended > 0 && (
            <Text variant="caption">{t("defended", { count: cells.defended })}</Text>
          )}
          {cells.private > 0 && (
            <Text variant="caption">{t("private", { count: cells.private })}</Text>
          )}
          {isEstimate && hasCells && <Text variant="caption">{t("estimate")}</Text>}
        </Column>
      </Row>
    </Card>
  );
}
