import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Card, type Action } from "./Card";
import { Icon, type IconSource } from "./Icon";
import { Column, Row } from "./layout";
import { Pill } from "./Pill";
import { Text } from "./Text";

const TONES = {
  info: { icon: Info, colour: "blue" },
  warning: { icon: TriangleAlert, colour: "orange" },
  danger: { icon: TriangleAlert, colour: "danger" },
} as const;

type BannerProps = {
  title: string;
  body?: string;
  tone?: keyof typeof TONES;
  icon?: IconSource;
  action?: Action;
};

/** Something that the athlete should know for as long as it holds. */
export function Banner({ title, body, tone = "info", icon, action }: BannerProps) {
  return (
    <Card>
      <Row align="flex-start" aria-live="polite">
        <Icon icon={icon ?? TONES[tone].icon} colour={TONES[tone].colour} />
        <Column gap={2} align="flex-start" fills>
          <Text variant="strong">{title}</Text>
          {body ? <Text variant="caption">{body}</Text> : null}
          {action && <Pill {...action} />}
        </Column>
      </Row>
    </Card>
  );
}
