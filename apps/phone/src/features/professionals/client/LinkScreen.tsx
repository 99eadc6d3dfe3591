import type { OwnLink } from "@stomp/contract/professionals/schemas";
import type { Category } from "@stomp/rules/professionals/sharing";
import { useQuery } from "@tanstack/react-query";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useState } from "react";
import { useApi } from "../../../data/hooks";
import { useTexts } from "../../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../../navigation/navigation";
import { AnswerButtons } from "../../../ui/AnswerButtons";
import { Button } from "../../../ui/Button";
import { Card } from "../../../ui/Card";
import { Screen } from "../../../ui/Screen";
import { EmptyState, QueryPlaceholder, shownData } from "../../../ui/states";
import { EndLinkCard } from "../EndLinkCard";
import { useRefreshOnNotice, useSendButton } from "../hooks";
import { ProfessionalRow } from "../ProfessionalCard";
import { agendaTexts } from "../texts/agenda";
import { directoryTexts } from "../texts/directory";
import { linkTexts } from "../texts/links";
import { AssignmentCards } from "./AssignmentCards";
import { FirstChoice, PresentSharing } from "./sharing";

export function LinkScreen({ route }: ScreenProps<"ProfessionalLink">) {
  const query = useQuery(
    useApi().professionals.client.getLink.queryOptions({ input: route.params }),
  );
  useRefreshOnNotice();
  const link = shownData(query);
  if (!link)
    return (
      <Screen>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  if (link.state === "active") return <ActiveLink link={link} />;
  return link.askedBy === "pro" ? <Invitation link={link} /> : <OwnRequest link={link} />;
}

function Invitation({ link }: { link: OwnLink }) {
  const { goBack } = useAppNavigation();
  const [shared, setShared] = useState<Category[]>([]);
  const approve = useSendButton((api) => api.client.approve({ linkId: link.id, shared }));
  const decline = useSendButton((api) => api.client.closeLink({ linkId: link.id }), goBack);
  return (
    <Screen
      title={useTexts(linkTexts)("invitation")}
      footer={<AnswerButtons approve={approve} decline={decline} />}
    >
      <LinkedProfessional link={link} />
      <FirstChoice value={shared} onChange={setShared} />
    </Screen>
  );
}

function OwnRequest({ link }: { link: OwnLink }) {
  const t = useTexts(linkTexts);
  const withdraw = useSendButton(
    (api) => api.client.closeLink({ linkId: link.id }),
    useAppNavigation().goBack,
  );
  return (
    <Screen
      title={t("request")}
      footer={<Button variant="danger" label={t("withdraw")} {...withdraw} />}
    >
      <LinkedProfessional link={link} />
      <EmptyState icon={Hourglass} title={t("awaitsThem")} body={t("awaitsThemBody")} />
    </Screen>
  );
}

function ActiveLink({ link }: { link: OwnLink }) {
  const { navigate } = useAppNavigation();

  return (
    <Screen
      title={useTexts(directoryTexts)(link.professional.kind)}
      footer={
        <Button
          icon={CalendarPlus}
          label={useTexts(agendaTexts)("bookAppointment")}
          onPress={() => navigate("BookAppointment", { linkId: link.id })}
        />
      }
    >
      <LinkedProfessional link={link} />
      <AssignmentCards linkId={link.id} />
      <PresentSharing link={link} />
      <EndLinkCard side="client" linkId={link.id} />
    </Screen>
  );
}

function LinkedProfessional({ link: { professional } }: { link: OwnLink }) {
  const { navigate } = useAppNavigation();
  return (
    <Card isFlush>
      <ProfessionalRow
        professional={professional}
        onPress={() => navigate("Professional", { id: professional.id })}
      />
    </Card>
  );
}
