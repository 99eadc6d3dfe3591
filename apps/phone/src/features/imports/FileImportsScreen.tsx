import { sumOf } from "@stomp/rules/lists";
import { useMutation } from "@tanstack/react-query";
import FolderOpen from "lucide-react-native/icons/folder-open";
import Route from "lucide-react-native/icons/route";
import { useStore } from "zustand";
import { refusalCodeOf } from "../../data/failure";
import { useSession } from "../../data/hooks";
import type { ChosenFile } from "../../device/imports";
import { commonTexts } from "../../i18n/commonTexts";
import { useFailureText } from "../../i18n/failureText";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Banner } from "../../ui/Banner";
import { Card } from "../../ui/Card";
import { ProgressBar, Stat, StatRow } from "../../ui/figures";
import { List } from "../../ui/List";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { ActivityRow } from "../activities/ActivityRow";
import { ArchiveCard } from "./ArchiveCard";
import { fileImportsOf, saveAsRoute, sendFile, type FileImport } from "./fileImports";
import { fileTexts } from "./fileTexts";
import { SkippedRow } from "./SkippedRow";

export function FileImportsScreen() {
  const t = useTexts(fileTexts);
  const session = useSession();
  const fileImports = useStore(fileImportsOf(session));
  return (
    <Screen title={t("imports")} layout="fixed">
      <List
        look="cards"
        query={{ data: fileImports, error: null, isPaused: false, refetch: session.sync.run }}
        keyOf={({ id }) => id}
        header={<Totals fileImports={fileImports} />}
        renderItem={(fileImport) => <FileCard fileImport={fileImport} />}
        empty={{ icon: FolderOpen, title: t("bringTitle"), body: t("bringBody") }}
      />
    </Screen>
  );
}

function Totals({ fileImports }: { fileImports: FileImport[] }) {
  const t = useTexts(fileTexts);
  const format = useFormat();
  const imported = fileImports.flatMap(({ outcome }) =>
    outcome.kind === "read" ? outcome.result.imported : [],
  );
  // An archive has figures of its own, which these would seem to contradict.
  const hasArchive = fileImports.some(({ outcome }) => outcome.kind === "archive");
  if (imported.length === 0 || hasArchive) return null;
  return (
    <Card>
      <StatRow>
        <Stat
          variant="numberLarge"
          value={format.number(imported.length)}
          label={t("imported", { count: imported.length })}
        />
        <Stat
          variant="numberLarge"
          value={format.distanceFigure(
            sumOf(imported, ({ distanceM }) => distanceM),
            1,
          )}
          label={format.distanceUnit}
        />
        <Stat
          variant="numberLarge"
          value={format.number(sumOf(imported, ({ xp }) => xp.total))}
          label="XP"
        />
      </StatRow>
    </Card>
  );
}

function FileCard({ fileImport }: { fileImport: FileImport }) {
  const t = useTexts(fileTexts);
  const { file, outcome } = fileImport;
  switch (outcome.kind) {
    case "sending":
      return (
        <Card>
          <Text variant="strong" numberOfLines={1}>
            {file.name}
          </Text>
          <ProgressBar fraction={outcome.fraction} label={t("sending")} />
          <Text variant="caption">{t("sending")}</Text>
        </Card>
      );
    case "read":
      return (
        <Card isFlush>
          {outcome.result.imported.map((body) => (
            <ActivityRow
              key={body.id}
              record={{ id: body.id, day: body.day, body, syncState: "synced" }}
            />
          ))}
          {outcome.result.skipped.map(({ code }, index) => (
            <SkippedRow key={index} file={file.name} code={code} />
          ))}
        </Card>
      );
    case "archive":
      return <ArchiveCard id={outcome.archiveId} />;
    case "failed":
      return <Failure fileImport={fileImport} error={outcome.error} />;
  }
}

function Failure({ fileImport, error }: { fileImport: FileImport; error: unknown }) {
  const common = useTexts(commonTexts);
  const session = useSession();
  const failureText = useFailureText();
  const code = refusalCodeOf(error);
  if (code === "NO_TIMES") return <RouteOffer file={fileImport.file} />;

  const retry = { label: common("tryAgain"), onPress: () => sendFile(session, fileImport) };
  return (
    <Banner
      tone="warning"
      title={fileImport.file.name}
      body={failureText(error)}
      action={code ? undefined : retry}
    />
  );
}

function RouteOffer({ file }: { file: ChosenFile }) {
  const t = useTexts(fileTexts);
  const session = useSession();
  const navigation = useAppNavigation();
  const save = useMutation({
    mutationFn: () => saveAsRoute(session, file),
    onSuccess: () =>
      session.queryClient.invalidateQueries({ queryKey: session.queries.routes.key() }),
  });
  const route = save.data;
  if (route) {
    const open = {
      label: t("openRoute"),
      onPress: () => navigation.navigate("Route", { id: route.id }),
    };
    return <Banner icon={Route} title={file.name} body={t("routeSaved")} action={open} />;
  }
  const offer = {
    label: t(save.isPending ? "sending" : "saveAsRoute"),
    onPress: () => save.isPending || save.mutate(),
  };
  return <Banner icon={Route} title={file.name} body={t("routeOffer")} action={offer} />;
}
