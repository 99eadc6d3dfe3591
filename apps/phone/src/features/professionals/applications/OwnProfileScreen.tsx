import { useQuery } from "@tanstack/react-query";
import Briefcase from "lucide-react-native/icons/briefcase";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import UserSearch from "lucide-react-native/icons/user-search";
import { useApi } from "../../../data/hooks";
import { commonTexts } from "../../../i18n/commonTexts";
import { useTexts } from "../../../i18n/wording";
import type { ScreenProps } from "../../../navigation/navigation";
import { Banner } from "../../../ui/Banner";
import { Button } from "../../../ui/Button";
import { Card } from "../../../ui/Card";
import { IconDisc } from "../../../ui/Icon";
import { LeadCard } from "../../../ui/LeadCard";
import { ListRow } from "../../../ui/ListRow";
import { Screen } from "../../../ui/Screen";
import { Loaded } from "../../../ui/states";
import { useRefreshOnNotice } from "../hooks";
import { ProfessionalCard } from "../ProfessionalCard";
import { applicationTexts } from "../texts/applications";

const TOOLS = [
  { name: "directoryPage", icon: UserSearch },
  { name: "booking", icon: CalendarDays },
  { name: "care", icon: NotebookPen },
] as const;

export function OwnProfileScreen({ navigation }: ScreenProps<"ProfessionalProfile">) {
  const t = useTexts(applicationTexts);
  const common = useTexts(commonTexts);
  const own = useQuery(useApi().professionals.applications.getOwn.queryOptions());
  useRefreshOnNotice();
  const professional = own.data?.application;
  const apply = {
    label: t(professional ? "applyAgain" : "apply"),
    onPress: () =>
      navigation.navigate("ApplyAsProfessional", { earlier: professional ?? undefined }),
  };

  if (!professional) {
    return (
      <Screen title={t("profile")} footer={own.data && <Button {...apply} />}>
        <Loaded query={own}>{() => <Offer />}</Loaded>
      </Screen>
    );
  }
  const footers = {
    waiting: null,
    declined: <Button {...apply} />,
    approved: (
      <Button
        label={common("edit")}
        onPress={() => navigation.navigate("EditPresentation", { professional })}
      />
    ),
  };
  return (
    <Screen title={t("profile")} footer={footers[professional.state]} onRefresh={own.refetch}>
      <Banner
        title={t(professional.state)}
        tone={professional.state === "declined" ? "warning" : "info"}
      />
      <ProfessionalCard professional={professional} />
    </Screen>
  );
}

function Offer() {
  const t = useTexts(applicationTexts);
  return (
    <>
      <LeadCard icon={Briefcase} title={t("offer")} body={t("offerBody")} />
      <Card isFlush>
        {TOOLS.map(({ name, icon }) => (
          <ListRow key={name} leading={<IconDisc icon={icon} />} title={t(name)} />
        ))}
      </Card>
    </>
  );
}
