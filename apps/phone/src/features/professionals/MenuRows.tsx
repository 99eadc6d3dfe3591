import BadgeCheck from "lucide-react-native/icons/badge-check";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import Users from "lucide-react-native/icons/users";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { ListRow } from "../../ui/ListRow";
import { useProfile } from "../account/profile";
import { agendaTexts } from "./texts/agenda";
import { applicationTexts } from "./texts/applications";
import { clientsTexts } from "./texts/clients";
import { directoryTexts } from "./texts/directory";
import { sharingTexts } from "./texts/sharing";

export function ProfessionalsMenuRow() {
  const { navigate } = useAppNavigation();
  return (
    <ListRow
      icon={Stethoscope}
      title={useTexts(directoryTexts)("professionals")}
      onPress={() => navigate("Professionals")}
    />
  );
}

export function WorkMenuRows() {
  const clients = useTexts(clientsTexts)("clients");
  const agenda = useTexts(agendaTexts)("agenda");
  const t = useTexts(applicationTexts);
  const { navigate } = useAppNavigation();
  const roles = useProfile()?.roles ?? [];
  return (
    <>
      {roles.includes("pro") && (
        <>
          <ListRow icon={Users} title={clients} onPress={() => navigate("Clients")} />
          <ListRow icon={CalendarDays} title={agenda} onPress={() => navigate("Agenda")} />
          <ListRow
            icon={BadgeCheck}
            title={t("profile")}
            onPress={() => navigate("ProfessionalProfile")}
          />
        </>
      )}
      {roles.includes("organiser") && (
        <ListRow
          icon={BadgeCheck}
          title={t("applications")}
          onPress={() => navigate("ProfessionalApplications")}
        />
      )}
    </>
  );
}

export function PrivacyCard() {
  const { navigate } = useAppNavigation();
  return (
    <Card isFlush>
      <ListRow
        icon={Stethoscope}
        title={useTexts(sharingTexts)("whatProfessionalsSee")}
        onPress={() => navigate("Professionals")}
      />
    </Card>
  );
}
