import { MACRO_RANGE_G } from "@stomp/contract/nutrition/schemas";
import { MACROS } from "@stomp/rules/nutrition/nutrients";
import { useFormContext } from "react-hook-form";
import { useTexts } from "../../i18n/wording";
import { FormNumber } from "../../ui/formFields";
import { Column, Row } from "../../ui/layout";
import { mealTexts } from "./texts";

/** The grams of protein, carbohydrate and fat in the surrounding form. */
export function MacroFields(field: { placeholder?: string; isWhole?: boolean }) {
  const t = useTexts(mealTexts);
  const { control } = useFormContext();
  return (
    <Row align="flex-start">
      {MACROS.map((macro) => (
        <Column key={macro} fills>
          <FormNumber
            control={control}
            name={macro}
            label={t(macro)}
            unit="g"
            range={MACRO_RANGE_G}
            {...field}
          />
        </Column>
      ))}
    </Row>
  );
}
