import {
  LONGEST_RUN_RANGE_M,
  WEEKLY_RANGE_M,
  type PlanAnswers,
} from "@stomp/contract/plans/schemas";
import { FIVE_KILOMETRE_TIMES_S } from "@stomp/rules/plans/recentRunning";
import Timer from "lucide-react-native/icons/timer";
import type { Control } from "react-hook-form";
import { useFormat, useTexts } from "../../../i18n/wording";
import { Card, Section } from "../../../ui/Card";
import { FormNumber } from "../../../ui/formFields";
import { useField } from "../../../ui/FormSheet";
import { Column, Row } from "../../../ui/layout";
import { Select } from "../../../ui/Select";
import { Text } from "../../../ui/Text";
import { newPlanTexts } from "./texts";

export type PlanControl = Control<PlanAnswers, unknown, PlanAnswers>;

export function PresentRunningFields({
  control,
  isFromHistory,
}: {
  control: PlanControl;
  isFromHistory: boolean;
}) {
  const t = useTexts(newPlanTexts);
  const format = useFormat();
  const inDistanceUnit = { control, scale: format.distanceUnitM, unit: format.distanceUnit };
  const times = FIVE_KILOMETRE_TIMES_S.map((value) => ({ value, label: format.duration(value) }));
  return (
    <Section title={t("now")}>
      <Text variant="caption">{t(isFromHistory ? "fromHistory" : "forBeginners")}</Text>
      <Row align="flex-start">
        <Column fills>
          <FormNumber
            name="longestM"
            label={t("longest")}
            range={LONGEST_RUN_RANGE_M}
            {...inDistanceUnit}
          />
        </Column>
        <Column fills>
          <FormNumber
            name="weeklyM"
            label={t("weekly")}
            range={WEEKLY_RANGE_M}
            {...inDistanceUnit}
          />
        </Column>
      </Row>
      <Card isFlush>
        <Select
          icon={Timer}
          label={t("fiveKilometres")}
          options={[{ value: null, label: t("unknown") }, ...times]}
          {...useField(control, "fiveKilometreS")}
        />
      </Card>
    </Section>
  );
}
