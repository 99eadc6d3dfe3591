import type { ArchiveImport } from "@stomp/contract/imports/schemas";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { ProgressBar, Stat, StatRow } from "../../ui/figures";
import { Icon } from "../../ui/Icon";
import { Row } from "../../ui/layout";
import { Loaded } from "../../ui/states";
import { Text } from "../../ui/Text";
import { fileTexts } from "./fileTexts";
import { skipTexts } from "./skipTexts";
import { useArchive } from "./useArchive";

export function ArchiveCard({ id }: { id: string }) {
  const navigation = useAppNavigation();
  return (
    <Loaded query={useArchive(id)}>
      {({ archive }) => (
        <Card onPress={() => navigation.navigate("ArchiveImport", { id })}>
          <Row justify="space-between">
            <Text variant="strong" numberOfLines={1}>
              {archive.filename}
            </Text>
            <Icon icon={ChevronRight} colour="muted" size={18} />
          </Row>
          <ArchiveProgress archive={archive} />
        </Card>
      )}
    </Loaded>
  );
}

export function ArchiveProgress({ archive }: { archive: ArchiveImport }) {
  const t = useTexts(fileTexts);
  const skipText = useTexts(skipTexts);
  const { number } = useFormat();
  const { state, failure, fileCount, doneCount, importedCount, skippedCount } = archive;

  function statusText(): string {
    if (failure) return skipText(failure.code);
    if (state === "done") return t("archiveDone");
    if (fileCount === null) return t("archiveOpening");
    return t("archiveRunning", { done: number(doneCount), total: number(fileCount) });
  }

  return (
    <>
      <StatRow>
        <Stat
          variant="numberLarge"
          value={number(importedCount)}
          label={t("imported", { count: importedCount })}
        />
        <Stat
          variant="numberLarge"
          value={number(skippedCount)}
          label={t("skipped", { count: skippedCount })}
        />
      </StatRow>
      {state === "running" && (
        <ProgressBar fraction={fileCount ? doneCount / fileCount : 0} label={t("imports")} />
      )}
      <Text variant="caption" colour={failure ? "danger" : "muted"}>
        {statusText()}
      </Text>
    </>
  );
}
