import { paceAdviceOf, remainderOf } from "@stomp/rules/plans/guide";
import Check from "lucide-react-native/icons/check";
import { useStore } from "zustand";
import { useSession } from "../../../data/hooks";
import { useFormat, useTexts } from "../../../i18n/wording";
import { Banner } from "../../../ui/Banner";
import { Card } from "../../../ui/Card";
import { ProgressBar } from "../../../ui/figures";
import { Column, Row } from "../../../ui/layout";
import { Text } from "../../../ui/Text";
import { useProgress } from "../../recording/useRecording";
import { paceRangeTextOf, stepLengthOf } from "../session/describe";
import { stepTexts } from "../session/texts";
import { guideOf, guidePlaceOf } from "./guidedSession";
import { guideTexts } from "./texts";

export function GuideCard() {
  const t = useTexts(guideTexts);
  const stepName = useTexts(stepTexts);
  const format = useFormat();
  const progress = useProgress();
  const place = useStore(guidePlaceOf(useSession()));
  const guide = progress && guideOf(progress, place);
  if (!guide) return null;
  const step = guide.steps[guide.state.stepIndex];
  if (!step) return <Banner icon={Check} title={t("complete")} />;

  const { kind, repeat, pace, length } = step;
  const left = remainderOf(step, guide.state, progress);
  const advice = paceAdviceOf(step, guide.state, progress);
  const title = [
    stepName(kind),
    repeat && t("repeat", { number: repeat.number, total: repeat.count }),
  ];
  const detail = [pace && paceRangeTextOf(pace, format), advice && t(advice)];
  return (
    <Card style={{ gap: 8, paddingVertical: 12 }}>
      <Row>
        <Column gap={0} fills>
          <Text variant="heading">{title.filter(Boolean).join(" · ")}</Text>
          {pace && (
            <Text variant="label" colour={advice ? "orange" : "muted"}>
              {detail.filter(Boolean).join(" · ")}
            </Text>
          )}
        </Column>
        <Text variant="number">{stepLengthOf({ ...step, length: left }, format)}</Text>
      </Row>
      <ProgressBar
        fraction={1 - left / length}
        label={stepName(kind)}
        colour={advice ? "orange" : "accent"}
      />
    </Card>
  );
}
