import { useTexts } from "../../i18n/wording";
import { Card } from "../../ui/Card";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { fileTexts } from "./fileTexts";

export function ExportHelpSheet() {
  const t = useTexts(fileTexts);
  const guides = [
    { title: "Strava", body: t("helpStrava") },
    { title: "Garmin", body: t("helpGarmin") },
    { title: t("helpOthersTitle"), body: t("helpOthers") },
  ];
  return (
    <Screen title={t("helpTitle")}>
      {guides.map(({ title, body }) => (
        <Card key={title}>
          <Text variant="heading">{title}</Text>
          <Text colour="muted">{body}</Text>
        </Card>
      ))}
      <Text variant="caption">{t("helpRules")}</Text>
    </Screen>
  );
}
