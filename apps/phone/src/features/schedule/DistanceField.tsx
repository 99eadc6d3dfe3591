import { WORKOUT_RANGE_M } from "@stomp/contract/schedule/schemas";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { useFormat, useTexts } from "../../i18n/wording";
import { FormNumber } from "../../ui/formFields";
import { scheduleTexts } from "./texts";

export function DistanceField<Values extends FieldValues>(field: {
  control: Control<Values>;
  name: FieldPath<Values>;
}) {
  const { distanceUnit, distanceUnitM } = useFormat();
  return (
    <FormNumber
      {...field}
      label={useTexts(scheduleTexts)("distance")}
      unit={distanceUnit}
      scale={distanceUnitM}
      range={WORKOUT_RANGE_M}
      isWhole
    />
  );
}
