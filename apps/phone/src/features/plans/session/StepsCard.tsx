import type { Step, StepKind } from "@stomp/rules/plans/steps";
import { View } from "react-native";
import { useFormat, useTexts } from "../../../i18n/wording";
import { Card } from "../../../ui/Card";
import { Row } from "../../../ui/layout";
import { ListRow } from "../../../ui/ListRow";
import { Text } from "../../../ui/Text";
import { useTheme, type ColourName } from "../../../ui/theme";
import { paceRangeTextOf, stepLengthOf } from "./describe";
import { sessionTexts, stepTexts } from "./texts";

const GENTLE_KINDS: StepKind[] = ["warmUp", "recover", "coolDown", "walk"];

export function StepsCard({ steps, colour }: { steps: Step[]; colour: ColourName }) {
  return (
    <Card isFlush>
      {steps.length > 1 && <StepBars steps={steps} colour={colour} />}
      {steps
        .filter(({ repeat }) => !repeat || repeat.number === 1)
        .map((step, index) => (
          <StepRow key={index} step={step} />
        ))}
    </Card>
  );
}

function StepBars({ steps, colour }: { steps: Step[]; colour: ColourName }) {
  const { colours } = useTheme();
  const gentle = { height: 20, backgroundColor: colours.grey };
  const hard = { height: 56, backgroundColor: colours[colour] };
  return (
    <Row aria-hidden gap={2} align="flex-end" style={{ padding: 16, paddingBottom: 4 }}>
      {steps.map(({ kind, length }, index) => (
        <View
          key={index}
          style={[{ flex: length, borderRadius: 4 }, GENTLE_KINDS.includes(kind) ? gentle : hard]}
        />
      ))}
    </Row>
  );
}

function StepRow({ step }: { step: Step }) {
  const t = useTexts(sessionTexts);
  const format = useFormat();
  const { kind, pace, repeat } = step;
  const isBreak = repeat && GENTLE_KINDS.includes(kind);
  const times = repeat && !isBreak ? `${repeat.count} × ` : "";
  const paceText = pace ? paceRangeTextOf(pace, format) : undefined;
  return (
    <ListRow
      title={useTexts(stepTexts)(kind)}
      detail={isBreak ? t("between") : paceText}
      trailing={<Text variant="numberSmall">{times + stepLengthOf(step, format)}</Text>}
    />
  );
}
