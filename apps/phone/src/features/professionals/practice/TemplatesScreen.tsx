import Files from "lucide-react-native/icons/files";
import Plus from "lucide-react-native/icons/plus";
import Salad from "lucide-react-native/icons/salad";
import { useRecords } from "../../../data/hooks";
import { useFormat, useTexts } from "../../../i18n/wording";
import type { ScreenProps } from "../../../navigation/navigation";
import { Button } from "../../../ui/Button";
import { IconDisc } from "../../../ui/Icon";
import { List } from "../../../ui/List";
import { ListRow } from "../../../ui/ListRow";
import { Screen } from "../../../ui/Screen";
import { mealTexts } from "../../nutrition/texts";
import { careTexts } from "../texts/care";

export function TemplatesScreen({ navigation }: ScreenProps<"MealPlanTemplates">) {
  const t = useTexts(careTexts);
  const meals = useTexts(mealTexts);
  const format = useFormat();
  return (
    <Screen
      title={t("templates")}
      layout="fixed"
      footer={
        <Button
          icon={Plus}
          label={t("addTemplate")}
          onPress={() => navigation.navigate("MealPlanTemplate", { plan: null })}
        />
      }
    >
      <List
        query={useRecords("mealPlanTemplate")}
        keyOf={({ id }) => id}
        renderItem={({ id, body }) => (
          <ListRow
            leading={<IconDisc icon={Salad} />}
            title={body.name}
            detail={meals("kcal", { kcal: format.number(body.kcal) })}
            onPress={() => navigation.navigate("MealPlanTemplate", { id, plan: body })}
          />
        )}
        empty={{ icon: Files, title: t("noTemplates"), body: t("noTemplatesBody") }}
      />
    </Screen>
  );
}
