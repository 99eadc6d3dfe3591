import { Card } from "./Card";
import { IconDisc, type IconSource } from "./Icon";
import { Column } from "./layout";
import { FittedText, Text, type TextVariant } from "./Text";
import type { ColourName } from "./theme";

type LeadCardProps = {
  icon: IconSource;
  colour?: ColourName;
  title: string;
  titleVariant?: TextVariant;
  body: string;
};

/** Leads a screen that has no map, chart or picture to do it. */
export function LeadCard({
  icon,
  colour = "accent",
  title,
  titleVariant = "title",
  body,
}: LeadCardProps) {
  return (
    <Card style={{ paddingVertical: 24 }}>
      <Column align="center">
        <IconDisc icon={icon} colour={colour} size={64} />
      </Column>
      <FittedText variant={titleVariant} isCentred selectable>
        {title}
      </FittedText>
      <Text colour="muted" isCentred>
        {body}
      </Text>
    </Card>
  );
}
