import { matcherOf } from "@stomp/rules/textSearch";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import SearchX from "lucide-react-native/icons/search-x";
import X from "lucide-react-native/icons/x";
import { useDeferredValue, useMemo, useState } from "react";
import { FlatList, Modal, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { commonTexts } from "../i18n/commonTexts";
import { defineTexts } from "../i18n/texts";
import { useTexts } from "../i18n/wording";
import { IconButton } from "./Button";
import { Icon, type IconSource } from "./Icon";
import { Column, Row } from "./layout";
import { ListRow } from "./ListRow";
import { Pill } from "./Pill";
import type { Option } from "./Select";
import { EmptyState } from "./states";
import { IsOnCardContext } from "./surface";
import { Text } from "./Text";
import { SearchField } from "./TextField";
import { SCREEN_PADDING, useTheme } from "./theme";

const texts = defineTexts("searchSelect", {
  noMatch: { en: "Nothing matches", pt: "Nada encontrado", es: "No hay resultados" },
});

type SearchSelectProps<Value> = {
  label: string;
  /** The present choice in words. */
  chosen: string;
  /** Called on opening, since the list is long. */
  listOptions(): Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Shown under the search field, such as the list's credit. */
  note?: string;
  look?: "row" | "pill";
  icon?: IconSource;
};

/** A `Select` for lists that are too long to scroll through. */
export function SearchSelect<Value>(props: SearchSelectProps<Value>) {
  const { label, chosen, look = "row", icon } = props;
  const [isOpen, setIsOpen] = useState(false);
  const open = () => setIsOpen(true);
  return (
    <>
      {look === "row" ? (
        <ListRow title={label} icon={icon} value={chosen} onPress={open} />
      ) : (
        <Pill
          label={chosen}
          spokenLabel={`${label}: ${chosen}`}
          icon={icon}
          trailingIcon={ChevronDown}
          onPress={open}
        />
      )}
      {isOpen && <SearchSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function SearchSheet<Value>({
  label,
  listOptions,
  value,
  onChange,
  note,
  onClose,
}: SearchSelectProps<Value> & { onClose(): void }) {
  const t = useTexts(texts);
  const common = useTexts(commonTexts);
  const backgroundColor = useTheme().colours.background;
  const { top, bottom } = useSafeAreaInsets();
  const [options] = useState(listOptions);
  const [typed, setTyped] = useState("");
  const searched = useDeferredValue(typed);
  const found = useMemo(() => {
    const matches = matcherOf(searched);
    return options.filter(({ label, detail = "" }) => matches(`${label} ${detail}`));
  }, [options, searched]);

  function choose(option: Option<Value>): void {
    onClose();
    onChange(option.value);
  }

  return (
    <Modal animationType="slide" presentationStyle="pageSheet" onRequestClose={onClose}>
      <IsOnCardContext value={false}>
        <View style={{ flex: 1, backgroundColor, paddingTop: Platform.OS === "ios" ? 0 : top }}>
          <Column gap={8} style={styles.header}>
            <Row justify="space-between">
              <Text variant="title">{label}</Text>
              <IconButton icon={X} label={common("close")} onPress={onClose} />
            </Row>
            <SearchField label={common("search")} value={typed} onChangeText={setTyped} />
            {note ? <Text variant="tiny">{note}</Text> : null}
          </Column>
          <FlatList
            data={found}
            keyExtractor={(option) => String(option.value)}
            renderItem={({ item }) => (
              <ListRow
                title={item.label}
                detail={item.detail}
                icon={item.icon}
                iconColour="accent"
                trailing={item.value === value && <Icon icon={Check} colour="accent" />}
                onPress={() => choose(item)}
              />
            )}
            ListEmptyComponent={<EmptyState icon={SearchX} title={t("noMatch")} />}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            automaticallyAdjustKeyboardInsets
            contentContainerStyle={{ paddingBottom: bottom }}
          />
        </View>
      </IsOnCardContext>
    </Modal>
  );
}

const styles = StyleSheet.create({ header: { padding: SCREEN_PADDING, paddingBottom: 4 } });
