import { zodResolver } from "@hookform/resolvers/zod";
import {
  BODY_FAT_RANGE_PCT,
  weighIn,
  WEIGHT_RANGE_KG,
  type WeighIn,
} from "@stomp/contract/health/schemas";
import { useForm } from "react-hook-form";
import { useEntryEditor } from "../../data/useEntryEditor";
import { useFormat, useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { DayField } from "../../ui/dateFields";
import { dayTexts } from "../../ui/DayPager";
import { FormNumber } from "../../ui/formFields";
import { FormSheet, useField } from "../../ui/FormSheet";
import { useToday } from "../../ui/useNow";
import { weightTexts } from "./weightTexts";

export function WeighInSheet({ route: { params } }: ScreenProps<"WeighIn">) {
  const t = useTexts(weightTexts);
  const format = useFormat();
  const form = useForm<WeighIn>({ resolver: zodResolver(weighIn), defaultValues: params.body });
  const { control } = form;
  return (
    <FormSheet
      title={t(params.id ? "editWeighIn" : "logWeight")}
      form={form}
      {...useEntryEditor("weight", params.id)}
    >
      <FormNumber
        control={control}
        name="kg"
        label={t("weight")}
        unit={format.weightUnit}
        scale={format.weightUnitKg}
        range={WEIGHT_RANGE_KG}
        autoFocus={!params.id}
        selectTextOnFocus
        isLeading
      />
      <FormNumber
        control={control}
        name="bodyFatPct"
        label={t("bodyFatOptional")}
        unit="%"
        range={BODY_FAT_RANGE_PCT}
      />
      <Card isFlush>
        <DayField
          label={useTexts(dayTexts)("day")}
          max={useToday()}
          {...useField(control, "day")}
        />
      </Card>
    </FormSheet>
  );
}
