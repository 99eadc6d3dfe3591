import { Row } from "./layout";
import { Pill } from "./Pill";
import type { Option } from "./Select";
import { Field } from "./TextField";

type MultiChoiceProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value[];
  /** Shows only first letters, so that a week fits in one row. */
  showsInitials?: boolean;
  onChange(value: Value[]): void;
};

/** Short choices, all in sight, of which any number can be on. */
export function MultiChoice<Value>({
  label,
  options,
  value: chosen,
  showsInitials,
  onChange,
}: MultiChoiceProps<Value>) {
  const toggled = (value: Value) =>
    chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value];
  return (
    <Field label={label}>
      <Row
        gap={showsInitials ? 2 : 8}
        justify={showsInitials ? "space-between" : undefined}
        wraps
        style={{ rowGap: 0 }}
      >
        {options.map(({ value, label }) => (
          <Pill
            key={label}
            label={showsInitials ? label.charAt(0).toUpperCase() : label}
            spokenLabel={label}
            isSelected={chosen.includes(value)}
            onPress={() => onChange(toggled(value))}
          />
        ))}
      </Row>
    </Field>
  );
}
