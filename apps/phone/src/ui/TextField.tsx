import Search from "lucide-react-native/icons/search";
import { useState, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { Icon, type IconSource } from "./Icon";
import { Column, Row } from "./layout";
import { useRaisedColour } from "./surface";
import { NUMBER_FONT, Text } from "./Text";
import { useTheme } from "./theme";

export type FieldProps = { label: string; hint?: string; error?: string };

/** The label above a control and its error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap={4}>
      <Text variant="label" colour="muted">
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="caption" colour="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Column>
  );
}

type InputProps = TextInputProps & {
  label: string;
  icon?: IconSource;
  unit?: string;
  hasError?: boolean;
  /** For the one figure that a sheet is about. */
  isLeading?: boolean;
  ref?: Ref<TextInput>;
};

/** A text box whose label only screen readers get. */
export function Input({ label, icon, unit, hasError, isLeading, onBlur, ...props }: InputProps) {
  const { colours, fontScale, isDark } = useTheme();
  const backgroundColor = useRaisedColour();
  const [isFocused, setIsFocused] = useState(false);
  const calmBorder = isFocused ? colours.accent : colours.line;
  return (
    <Row
      gap={8}
      style={[styles.box, { backgroundColor, borderColor: hasError ? colours.danger : calmBorder }]}
    >
      {icon && <Icon icon={icon} colour="muted" size={18} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colours.muted}
        keyboardAppearance={isDark ? "dark" : "light"}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
        style={[
          styles.input,
          { color: colours.text, fontSize: 16 * fontScale },
          isLeading && styles.leading,
          props.multiline && styles.multiline,
          props.style,
        ]}
      />
      {unit ? <Text colour="muted">{unit}</Text> : null}
    </Row>
  );
}

export type TextFieldProps = FieldProps & Omit<InputProps, "hasError">;

export function TextField({ hint, error, ...input }: TextFieldProps) {
  return (
    <Field label={input.label} hint={hint} error={error}>
      <Input hasError={Boolean(error)} {...input} />
    </Field>
  );
}

export function SearchField(props: InputProps) {
  return (
    <Input
      icon={Search}
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      clearButtonMode="while-editing"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: 14, borderWidth: 1, paddingHorizontal: 12 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: 12,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  leading: { fontFamily: NUMBER_FONT, fontSize: 44 },
  multiline: { minHeight: 104, textAlignVertical: "top" },
});
