import { useIsFocused } from "@react-navigation/native";
import { useMutation, useQuery } from "@tanstack/react-query";
import FolderOpen from "lucide-react-native/icons/folder-open";
import Plug from "lucide-react-native/icons/plug";
import { useStore } from "zustand";
import { useApi, useSession } from "../../data/hooks";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Slot } from "../../navigation/slots";
import { Button } from "../../ui/Button";
import { Card, Section } from "../../ui/Card";
import { Column } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { Loaded } from "../../ui/states";
import { Text } from "../../ui/Text";
import { ArchiveCard } from "./ArchiveCard";
import { connectionTexts } from "./connectionTexts";
import { fileImportsOf, importFiles } from "./fileImports";
import { FilesPicture } from "./FilesPicture";
import { fileTexts } from "./fileTexts";
import { HealthStoreCard } from "./HealthStoreCard";
import { ProviderCard } from "./ProviderCard";

const SHOWN_ARCHIVE_COUNT = 2;

export function IntegrationsScreen() {
  const t = useTexts(connectionTexts);
  const integrations = useQuery(useApi().imports.listIntegrations.queryOptions());
  return (
    <Screen title={t("integrations")} onRefresh={integrations.refetch}>
      <ChooseFilesCard />
      <LatestImports />
      <Section title={t("connections")}>
        <Slot name="integrations" />
        <HealthStoreCard />
        <Loaded query={integrations}>
          {({ items }) =>
            items.map((item) => <ProviderCard key={item.provider} integration={item} />)
          }
        </Loaded>
      </Section>
    </Screen>
  );
}

export function IntegrationsMenuRow() {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={Plug}
      title={useTexts(connectionTexts)("integrations")}
      onPress={() => navigation.navigate("Integrations")}
    />
  );
}

function ChooseFilesCard() {
  const t = useTexts(fileTexts);
  const session = useSession();
  const navigation = useAppNavigation();
  const choose = useMutation({
    mutationFn: () => session.device.files.pick(),
    onSuccess(files) {
      if (files.length === 0) return;
      importFiles(session, files);
      navigation.navigate("FileImports");
    },
  });
  return (
    <Card>
      <FilesPicture />
      <Column gap={4}>
        <Text variant="heading" isCentred>
          {t("bringTitle")}
        </Text>
        <Text colour="muted" isCentred>
          {t("bringBody")}
        </Text>
      </Column>
      <Column gap={0}>
        <Button
          label={t("chooseFiles")}
          icon={FolderOpen}
          isBusy={choose.isPending}
          onPress={choose.mutate}
        />
        <Button
          label={t("helpLink")}
          variant="plain"
          onPress={() => navigation.navigate("ExportHelp")}
        />
      </Column>
    </Card>
  );
}

function LatestImports() {
  const t = useTexts(fileTexts);
  const navigation = useAppNavigation();
  const fileCount = useStore(fileImportsOf(useSession()), (all) => all.length);
  const options = { input: {}, staleTime: 0, subscribed: useIsFocused() };
  const archives = useQuery(useApi().imports.list.queryOptions(options)).data?.items ?? [];
  if (fileCount + archives.length === 0) return null;
  return (
    <Section title={t("latest")}>
      {archives.slice(0, SHOWN_ARCHIVE_COUNT).map(({ id }) => (
        <ArchiveCard key={id} id={id} />
      ))}
      {fileCount > 0 && (
        <Card isFlush>
          <ListRow
            icon={FolderOpen}
            title={t("chosenFiles", { count: fileCount })}
            onPress={() => navigation.navigate("FileImports")}
          />
        </Card>
      )}
    </Section>
  );
}
