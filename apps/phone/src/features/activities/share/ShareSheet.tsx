import type { Activity } from "@stomp/contract/activities/schemas";
import { writeGpx } from "@stomp/files/writeGpx";
import { analyseTrack } from "@stomp/rules/recording/analyser";
import { linesOf } from "@stomp/rules/recording/path";
import { useMutation, useQuery } from "@tanstack/react-query";
import FileDown from "lucide-react-native/icons/file-down";
import Share from "lucide-react-native/icons/share";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useRef } from "react";
import type { View } from "react-native";
import { useSession } from "../../../data/hooks";
import type { Session } from "../../../data/session";
import { defineTexts } from "../../../i18n/texts";
import { useTexts } from "../../../i18n/wording";
import { Button } from "../../../ui/Button";
import { Card } from "../../../ui/Card";
import { ListRow } from "../../../ui/ListRow";
import { Screen } from "../../../ui/Screen";
import { EmptyState, Loaded } from "../../../ui/states";
import { Text } from "../../../ui/Text";
import { loadTrack } from "../localActivities";
import type { ActivityRecord } from "../useActivities";
import { SharePicture } from "./SharePicture";

const shareTexts = defineTexts("activityShare", {
  title: { en: "Share activity", pt: "Compartilhar", es: "Compartir" },
  picture: { en: "Share picture", pt: "Compartilhar imagem", es: "Compartir imagen" },
  clipped: {
    en: "Your private zones are left out of the picture and its figures.",
    pt: "Suas zonas privadas ficam fora da imagem e dos números.",
    es: "Tus zonas privadas quedan fuera de la imagen y de sus cifras.",
  },
  whollyPrivate: {
    en: "All of this activity lies in your private zones",
    pt: "Toda esta atividade fica nas suas zonas privadas",
    es: "Toda esta actividad queda dentro de tus zonas privadas",
  },
  noPicture: {
    en: "They are left out of pictures, so there is nothing to show.",
    pt: "Elas ficam fora das imagens, por isso não há o que mostrar.",
    es: "Quedan fuera de las imágenes, así que no hay nada que mostrar.",
  },
  gpx: { en: "Share as GPX", pt: "Compartilhar como GPX", es: "Compartir como GPX" },
  gpxWarning: {
    en: "For other apps. It holds the whole track, start and finish included.",
    pt: "Para outros apps. Contém o trajeto inteiro, com início e fim.",
    es: "Para otras apps. Contiene todo el recorrido, con inicio y final.",
  },
});

export function ShareSheet({ id, body: activity }: ActivityRecord) {
  const t = useTexts(shareTexts);
  const session = useSession();
  const picture = useRef<View>(null);
  const hasTrack = activity.sketch.length > 0;
  // The server makes the private zones, so it must have the activity before anything is clipped.
  const shared = useQuery({
    queryKey: ["sharedActivity", id],
    queryFn: () => session.sync.run().then(() => session.api.activities.share({ id })),
    gcTime: 0,
  });
  const isWhollyPrivate = hasTrack && shared.data?.sketch.length === 0;
  const shareAsGpx = useMutation({ mutationFn: () => shareGpx(session, activity) });
  const shareAsPicture = useMutation({
    async mutationFn() {
      const content = await session.device.captureView(picture);
      await session.device.shareSheet.shareFile({
        name: `${fileStemOf(activity)}.png`,
        mimeType: "image/png",
        content,
      });
    },
  });

  return (
    <Screen
      title={t("title")}
      footer={
        !isWhollyPrivate && (
          <Button
            icon={Share}
            label={t("picture")}
            isDisabled={!shared.data}
            isBusy={shareAsPicture.isPending}
            onPress={shareAsPicture.mutate}
          />
        )
      }
    >
      <Card isFlush>
        <Loaded query={shared}>
          {(clipped) =>
            isWhollyPrivate ? (
              <EmptyState icon={ShieldCheck} title={t("whollyPrivate")} body={t("noPicture")} />
            ) : (
              <SharePicture ref={picture} activity={clipped} />
            )
          }
        </Loaded>
      </Card>
      {hasTrack && shared.data && !isWhollyPrivate && (
        <Text variant="caption" isCentred>
          {t("clipped")}
        </Text>
      )}
      {hasTrack && (
        <Card isFlush>
          <ListRow
            icon={FileDown}
            title={t("gpx")}
            detail={t("gpxWarning")}
            onPress={shareAsGpx.mutate}
          />
        </Card>
      )}
    </Screen>
  );
}

async function shareGpx(session: Session, activity: Activity): Promise<void> {
  const { id, title, sport, cuts } = activity;
  const { path } = analyseTrack(await loadTrack(session, id), sport, cuts);
  await session.device.shareSheet.shareFile({
    name: `${fileStemOf(activity)}.gpx`,
    mimeType: "application/gpx+xml",
    content: writeGpx({ title, sport, lines: linesOf(path) }),
  });
}

function fileStemOf({ sport, day }: Activity): string {
  return `stomp-${sport}-${day}`;
}
