import { withPresence } from "@stomp/rules/lists";
import { Row } from "./layout";
import { Pill } from "./Pill";
import type { Option } from "./Select";
import { Field } from "./TextField";

type MultiChoiceProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value[];
  onChange(value: Value[]): void;
};

/** Short choices, all in sight, of which any number can be on. */
export function MultiChoice<Value>({
  label,
  options,
  value: chosen,
  onChange,
}: MultiChoiceProps<Value>) {
  return (
    <Field label={label}>
      <Row gap={8} wraps style={{ rowGap: 0 }}>
        {options.map(({ value, label }) => (
          <Pill
            key={label}
            label={label}
            isSelected={chosen.includes(value)}
            onPress={() => onChange(withPresence(chosen, value, !chosen.includes(value)))}
          />
        ))}
      </Row>
    </Field>
  );
}
