import { parseTypedNumber } from "@stomp/rules/typedNumber";
import { useState } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { commonTexts } from "../i18n/commonTexts";
import { useFormat, useTexts } from "../i18n/wording";
import { TextField, type TextFieldProps } from "./TextField";

type FormFieldProps<Values extends FieldValues, Parsed> = TextFieldProps & {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
};

/** A text field of a react-hook-form form whose resolver is the contract's schema. */
export function FormText<Values extends FieldValues, Parsed>({
  control,
  name,
  invalidText,
  error,
  ...props
}: FormFieldProps<Values, Parsed> & { invalidText?: string }) {
  const common = useTexts(commonTexts);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  function problem(): string | undefined {
    if (!fieldState.error) return error;
    if (!value?.trim()) return common("required");
    return fieldState.error.type === "too_big"
      ? common("tooLong")
      : (invalidText ?? common("invalid"));
  }
  return (
    <TextField
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={problem()}
      {...props}
    />
  );
}

type NumberRules = {
  /** In the form's own unit. */
  range: { min: number; max: number };
  /** How many of the form's units one typed unit is: 1,000 for metres typed as kilometres. */
  scale?: number;
  /** Rounds to a whole number of the form's units. */
  isWhole?: boolean;
};

/** Holds null while empty, and NaN, which no schema accepts, while the text is no number in range. */
export function FormNumber<Values extends FieldValues, Parsed>({
  control,
  name,
  range,
  scale = 1,
  isWhole,
  error,
  ...props
}: FormFieldProps<Values, Parsed> & NumberRules) {
  const common = useTexts(commonTexts);
  const format = useFormat();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [typed, setTyped] = useState<{ text: string; value: number | null } | null>(null);

  const textOf = (amount: number) =>
    (amount / scale).toLocaleString(format.localeTag, {
      useGrouping: false,
      maximumFractionDigits: 2,
    });
  const parse = (text: string) =>
    parseTypedNumber(text, { min: range.min / scale, max: range.max / scale });
  // What was typed stays as typed, until the form is given another value.
  const storedText = typeof value === "number" ? textOf(value) : "";
  const text = typed && Object.is(typed.value, value) ? typed.text : storedText;

  function change(newText: string): void {
    const parsed = parse(newText);
    const amount = "value" in parsed ? parsed.value * scale : NaN;
    const rounded = isWhole ? Math.round(amount) : amount;
    const newValue = newText.trim() ? rounded : null;
    setTyped({ text: newText, value: newValue });
    onChange(newValue);
  }

  function problem(): string | undefined {
    if (!fieldState.error) return error;
    if (!text.trim()) return common("required");
    const parsed = parse(text);
    return common("problem" in parsed ? parsed.problem : "invalid", {
      min: textOf(range.min),
      max: textOf(range.max),
    });
  }

  const inputMode = isWhole && scale === 1 ? "numeric" : "decimal";
  return (
    <TextField
      ref={ref}
      inputMode={inputMode}
      value={text}
      onChangeText={change}
      onBlur={onBlur}
      error={problem()}
      {...props}
    />
  );
}
