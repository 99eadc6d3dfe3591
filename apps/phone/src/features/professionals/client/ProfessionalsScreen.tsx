import type { OwnLink } from "@stomp/contract/professionals/schemas";
import { useInfiniteQuery } from "@tanstack/react-query";
import MailOpen from "lucide-react-native/icons/mail-open";
import Search from "lucide-react-native/icons/search";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import { useApi } from "../../../data/hooks";
import { BY_CURSOR } from "../../../data/paging";
import { useTexts } from "../../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../../navigation/navigation";
import { Banner } from "../../../ui/Banner";
import { Button } from "../../../ui/Button";
import { PagedList } from "../../../ui/List";
import { Screen } from "../../../ui/Screen";
import { Text } from "../../../ui/Text";
import { useRefreshOnNotice } from "../hooks";
import { ProfessionalRow } from "../ProfessionalCard";
import { applicationTexts } from "../texts/applications";
import { directoryTexts } from "../texts/directory";
import { linkTexts } from "../texts/links";
import { sharingTexts } from "../texts/sharing";
import { AssignmentCards } from "./AssignmentCards";

export function ProfessionalsScreen({ navigation }: ScreenProps<"Professionals">) {
  const t = useTexts(directoryTexts);
  const links = useInfiniteQuery(
    useApi().professionals.client.listLinks.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ cursor }),
    }),
  );
  useRefreshOnNotice();
  const loaded = links.data?.pages.flatMap(({ items }) => items) ?? [];
  const invitations = loaded.filter(
    ({ state, askedBy }) => state === "requested" && askedBy === "pro",
  );
  const footer = (
    <>
      <Button
        variant="plain"
        label={useTexts(applicationTexts)("iAmOne")}
        onPress={() => navigation.navigate("ProfessionalProfile")}
      />
      <Button icon={Search} label={t("find")} onPress={() => navigation.navigate("Directory")} />
    </>
  );
  return (
    <Screen title={t("professionals")} layout="fixed" footer={footer}>
      <PagedList
        query={links}
        header={
          <>
            {invitations.map((link) => (
              <InvitationBanner key={link.id} link={link} />
            ))}
            <AssignmentCards />
            {loaded.length > 0 && <Text variant="heading">{t("yours")}</Text>}
          </>
        }
        keyOf={({ id }) => id}
        renderItem={(link) => <LinkRow link={link} />}
        empty={{ icon: Stethoscope, title: t("noLinks"), body: t("noLinksBody") }}
      />
    </Screen>
  );
}

function InvitationBanner({ link }: { link: OwnLink }) {
  const t = useTexts(linkTexts);
  const { navigate } = useAppNavigation();
  return (
    <Banner
      icon={MailOpen}
      title={t("invitesYou", { name: link.professional.name })}
      action={{
        label: t("answer"),
        onPress: () => navigate("ProfessionalLink", { linkId: link.id }),
      }}
    />
  );
}

function LinkRow({ link }: { link: OwnLink }) {
  const t = useTexts(linkTexts);
  const sharing = useTexts(sharingTexts);
  const { navigate } = useAppNavigation();

  function status(): string {
    if (link.state === "requested") return t(link.askedBy === "pro" ? "awaitsYou" : "awaitsThem");
    if (link.shared.length === 0) return sharing("seesNoCategory");
    return sharing("sees", {
      categories: link.shared.map((category) => sharing(category).toLowerCase()).join(", "),
    });
  }

  return (
    <ProfessionalRow
      professional={link.professional}
      status={status()}

      onPress={() => navigate("ProfessionalLink", { linkId: link.id })}
    />
  );
}
