import { utcDay } from "@stomp/rules/time";
import { useMutation } from "@tanstack/react-query";
import Download from "lucide-react-native/icons/download";
import { ActivityIndicator } from "react-native";
import { useSession } from "../../data/hooks";
import { shareDownload } from "../../data/shareDownload";
import { useTexts } from "../../i18n/wording";
import { ListRow } from "../../ui/ListRow";
import { privacyTexts } from "./texts";

export function ExportRow() {
  const t = useTexts(privacyTexts);
  const session = useSession();
  const download = useMutation({
    async mutationFn() {
      // The server packs the export, so it must first have what is still queued here.
      await session.sync.run();
      const name = `stomp-${utcDay(session.device.clock.nowMs())}.zip`;
      await shareDownload(session, { path: "/me/export", name, mimeType: "application/zip" });
    },
  });

  const state = download.isPending
    ? { detail: t("exporting"), trailing: <ActivityIndicator /> }
    : { detail: t("exportDetail"), onPress: download.mutate };
  return <ListRow icon={Download} title={t("export")} {...state} />;
}
