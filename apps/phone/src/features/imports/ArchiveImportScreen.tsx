import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { PagedList } from "../../ui/List";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { ArchiveProgress } from "./ArchiveCard";
import { fileTexts } from "./fileTexts";
import { SkippedRow } from "./SkippedRow";
import { useArchive } from "./useArchive";

export function ArchiveImportScreen({ route, navigation }: ScreenProps<"ArchiveImport">) {
  const t = useTexts(fileTexts);
  const query = useArchive(route.params.id);
  const archive = query.data?.archive;
  const header = archive && (
    <>
      <Card>
        <ArchiveProgress archive={archive} />
      </Card>
      {archive.skippedCount > 0 && <Text variant="heading">{t("skippedHeading")}</Text>}
    </>
  );
  return (
    <Screen
      title={t("archive")}
      overline={archive?.filename}
      layout="fixed"
      footer={
        archive &&
        archive.importedCount > 0 && (
          <Button label={t("openHistory")} onPress={() => navigation.navigate("History")} />
        )
      }
    >
      <PagedList
        query={query}
        keyOf={({ key }) => key}
        header={header}
        renderItem={({ file, code }) => <SkippedRow file={file} code={code} />}
        empty={{ icon: CircleCheck, title: t("nothingSkipped") }}
      />
    </Screen>
  );
}
