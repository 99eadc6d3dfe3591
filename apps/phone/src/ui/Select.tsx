import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { commonTexts } from "../i18n/commonTexts";
import { useTexts } from "../i18n/wording";
import { BottomSheet } from "./BottomSheet";
import { Icon, type IconSource } from "./Icon";
import { ListRow } from "./ListRow";
import { Pill } from "./Pill";

export type Option<Value> = { value: Value; label: string; detail?: string; icon?: IconSource };

type SelectProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** A row of a flush card, or a filter pill. */
  look?: "row" | "pill";
  icon?: IconSource;
};

export function Select<Value>({
  label,
  options,
  value,
  onChange,
  look = "row",
  icon,
}: SelectProps<Value>) {
  const common = useTexts(commonTexts);
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label ?? common("choose");

  function choose(option: Option<Value>): void {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      {look === "row" ? (
        <ListRow title={label} icon={icon} value={chosen} onPress={() => setIsOpen(true)} />
      ) : (
        <Pill
          label={chosen}
          spokenLabel={`${label}: ${chosen}`}
          icon={icon}
          trailingIcon={ChevronDown}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <BottomSheet title={label} onClose={() => setIsOpen(false)}>
          {options.map((option) => (
            <ListRow
              key={String(option.value)}
              title={option.label}
              detail={option.detail}
              icon={option.icon}
              isSelected={option.value === value}
              trailing={option.value === value && <Icon icon={Check} colour="accent" />}
              onPress={() => choose(option)}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
