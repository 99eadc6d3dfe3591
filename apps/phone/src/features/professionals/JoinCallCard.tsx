import { callLinkIn } from "@stomp/rules/professionals/callLink";
import { useMutation } from "@tanstack/react-query";
import Video from "lucide-react-native/icons/video";
import { useDevice } from "../../device/context";
import { useTexts } from "../../i18n/wording";
import { Card } from "../../ui/Card";
import { IconDisc } from "../../ui/Icon";
import { ListRow } from "../../ui/ListRow";
import { agendaTexts } from "./texts/agenda";

/** Shows nothing unless the appointment's place holds a call link. */
export function JoinCallCard({ place }: { place: string }) {
  const t = useTexts(agendaTexts);
  const device = useDevice();
  const open = useMutation({ mutationFn: (url: string) => device.openWebPage(url) });
  const link = callLinkIn(place);
  if (!link) return null;
  return (
    <Card isFlush>
      <ListRow
        leading={<IconDisc icon={Video} colour="accent" />}
        title={t("joinCall")}
        detail={link.host}
        onPress={() => open.mutate(link.url)}
      />
    </Card>
  );
}
