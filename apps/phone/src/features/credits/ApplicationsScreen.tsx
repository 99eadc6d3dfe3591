import { useInfiniteQuery } from "@tanstack/react-query";
import Handshake from "lucide-react-native/icons/handshake";
import { useApi } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { useFormat, useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { PagedList } from "../../ui/List";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { partnerTexts } from "./partnerTexts";

export function ApplicationsScreen({ navigation }: ScreenProps<"PartnerApplications">) {
  const t = useTexts(partnerTexts);
  const format = useFormat();
  const applications = useInfiniteQuery(
    useApi().credits.listApplications.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ cursor }),
    }),
  );
  return (
    <Screen title={t("applications")} layout="fixed">
      <PagedList
        query={applications}
        keyOf={({ id }) => id}
        renderItem={(application) => (
          <ListRow
            icon={Handshake}
            title={application.name}
            detail={format.dateTime(application.appliedAtMs)}
            onPress={() => navigation.navigate("ReviewPartner", { application })}
          />
        )}
        empty={{ icon: Handshake, title: t("noApplications") }}
      />
    </Screen>
  );
}
