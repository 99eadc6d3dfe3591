import type { Report } from "@stomp/contract/social/moderation";
import Flag from "lucide-react-native/icons/flag";
import type { ReactNode } from "react";
import { useAthleteName } from "../../i18n/athleteName";
import { useFormat, useTexts } from "../../i18n/wording";
import { Avatar } from "../../ui/Avatar";
import { Card } from "../../ui/Card";
import { Column, Row } from "../../ui/layout";
import { Pill } from "../../ui/Pill";
import { Text } from "../../ui/Text";
import { PhotoGrid } from "../social/PhotoGrid";
import { moderationTexts } from "./texts";

export function ReportCard({ report, children }: { report: Report; children?: ReactNode }) {
  const t = useTexts(moderationTexts);
  const format = useFormat();
  const nameOf = useAthleteName();
  return (
    <Card>
      <Row>
        <Avatar athlete={report.author} />
        <Column gap={0} fills>
          <Text variant="strong">
            {report.isAuthorSuspended ? t("suspendedAthlete") : nameOf(report.author)}
          </Text>
          <Text variant="caption">{`${t(report.target.kind)} · ${format.dateTime(report.createdAtMs)}`}</Text>
        </Column>
      </Row>
      {report.text ? <Text>{report.text.trim()}</Text> : null}
      <PhotoGrid ids={report.photoIds} />
      <Column gap={4} align="flex-start">
        <Pill isSmall icon={Flag} iconColour="danger" label={t(report.reason)} />
        {report.note ? <Text variant="caption">{report.note}</Text> : null}
      </Column>
      {children}
    </Card>
  );
}
