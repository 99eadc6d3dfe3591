import type { ReactNode } from "react";
import { useTexts } from "../../../i18n/wording";
import { Card } from "../../../ui/Card";
import { IconDisc, type IconSource } from "../../../ui/Icon";
import { Column, Row } from "../../../ui/layout";
import { Pill } from "../../../ui/Pill";
import { Text } from "../../../ui/Text";
import type { ColourName } from "../../../ui/theme";
import { insightTexts } from "./texts";

type InsightCardProps = {
  icon: IconSource;
  colour: ColourName;
  title: string;
  body: string;
  badge?: string;
  /** The figures that it rests on. */
  children: ReactNode;
};

export function InsightCard({ icon, colour, title, body, badge, children }: InsightCardProps) {
  return (
    <Card>
      <Row>
        <IconDisc icon={icon} colour={colour} />
        <Column fills>
          <Text variant="heading">{title}</Text>
        </Column>
        {badge ? <Pill isSmall label={badge} /> : null}
      </Row>
      <Text>{body}</Text>
      {children}
      <Text variant="tiny">{useTexts(insightTexts)("disclaimer")}</Text>
    </Card>
  );
}
