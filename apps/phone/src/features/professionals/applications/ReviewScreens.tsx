import { useInfiniteQuery } from "@tanstack/react-query";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import { useApi } from "../../../data/hooks";
import { BY_CURSOR } from "../../../data/paging";
import { useTexts } from "../../../i18n/wording";
import type { ScreenProps } from "../../../navigation/navigation";
import { AnswerButtons } from "../../../ui/AnswerButtons";
import { PagedList } from "../../../ui/List";
import { Screen } from "../../../ui/Screen";
import { useSendButton } from "../hooks";
import { ProfessionalCard, ProfessionalTeaser } from "../ProfessionalCard";
import { applicationTexts } from "../texts/applications";

export function ApplicationsScreen({ navigation }: ScreenProps<"ProfessionalApplications">) {
  const t = useTexts(applicationTexts);
  const waiting = useInfiniteQuery(
    useApi().professionals.applications.listWaiting.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ cursor }),
    }),
  );
  return (
    <Screen title={t("applications")} layout="fixed">
      <PagedList
        query={waiting}
        look="cards"
        keyOf={({ id }) => id}
        renderItem={(professional) => (
          <ProfessionalTeaser
            professional={professional}
            onPress={() => navigation.navigate("ReviewProfessional", { professional })}
          />
        )}
        empty={{ icon: BadgeCheck, title: t("noApplications") }}
      />
    </Screen>
  );
}

export function ReviewSheet({ route, navigation }: ScreenProps<"ReviewProfessional">) {
  const { professional } = route.params;
  const { id } = professional;
  const approve = useSendButton(
    (api) => api.applications.decide({ id, isApproved: true }),
    navigation.goBack,
  );
  const decline = useSendButton(
    (api) => api.applications.decide({ id, isApproved: false }),
    navigation.goBack,
  );
  return (
    <Screen
      title={useTexts(applicationTexts)("application")}
      footer={<AnswerButtons approve={approve} decline={decline} />}
    >
      <ProfessionalCard professional={professional} />
    </Screen>
  );
}
