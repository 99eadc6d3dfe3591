import { ProgressBar } from "../../ui/figures";
import { Column, Row } from "../../ui/layout";
import { Text } from "../../ui/Text";
import type { ColourName } from "../../ui/theme";

type GoalBarProps = { title: string; status: string; fraction: number; colour?: ColourName };

export function GoalBar({ title, status, fraction, colour = "accent" }: GoalBarProps) {
  return (
    <Column gap={8}>
      <Row justify="space-between" wraps style={{ rowGap: 0 }}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" colour={fraction >= 1 ? colour : "muted"}>
          {status}
        </Text>
      </Row>
      <ProgressBar fraction={fraction} label={title} colour={colour} />
    </Column>
  );
}
