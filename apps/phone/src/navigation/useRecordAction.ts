import { defineTexts } from "../i18n/texts";
import { useTexts } from "../i18n/wording";
import type { Action } from "../ui/Card";
import { useAppNavigation } from "./navigation";

const recordActionTexts = defineTexts("recordAction", {
  record: { en: "Record", pt: "Gravar", es: "Grabar" },
});

/** The first action of a screen that stays empty until there is an activity. */
export function useRecordAction(): Action {
  const t = useTexts(recordActionTexts);
  const navigation = useAppNavigation();
  return { label: t("record"), onPress: () => navigation.popTo("Tabs", { screen: "Record" }) };
}
