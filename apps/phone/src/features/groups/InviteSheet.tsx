import { MAX_QUERY_LENGTH } from "@stomp/contract/social/athletes";
import type { Invitee } from "@stomp/contract/social/groups";
import { useInfiniteQuery } from "@tanstack/react-query";
import Check from "lucide-react-native/icons/check";
import Search from "lucide-react-native/icons/search";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useState } from "react";
import { useApi } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Button, IconButton } from "../../ui/Button";
import { Icon } from "../../ui/Icon";
import { PagedList } from "../../ui/List";
import { Screen } from "../../ui/Screen";
import { SearchField } from "../../ui/TextField";
import { useSettledText } from "../../ui/useSettledText";
import { AthleteRow } from "../social/AthleteRow";
import { useSocialChange } from "../social/hooks";
import { socialTexts } from "../social/texts";
import { groupTexts } from "./texts";

export function InviteSheet({ route, navigation }: ScreenProps<"InviteToGroup">) {
  const { id } = route.params;
  const t = useTexts(groupTexts);
  const social = useTexts(socialTexts);
  const common = useTexts(commonTexts);
  const [typed, setTyped] = useState("");
  const query = useSettledText(typed);
  const invitees = useInfiniteQuery(
    useApi().social.groups.listInvitees.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ id, query, cursor }),
    }),
  );
  return (
    <Screen
      title={t("invite")}
      layout="fixed"
      footer={<Button label={common("done")} onPress={navigation.goBack} />}
    >
      <PagedList
        query={invitees}
        header={
          <SearchField
            label={social("searchField")}
            value={typed}
            onChangeText={setTyped}
            maxLength={MAX_QUERY_LENGTH}
          />
        }
        keyOf={(invitee) => invitee.id}
        renderItem={(invitee) => <InviteeRow groupId={id} invitee={invitee} />}
        empty={{
          icon: Search,
          title: social(query ? "nobodyFound" : "findAthletes"),
          body: social("searchHint"),
        }}
      />
    </Screen>
  );
}

function InviteeRow({ groupId, invitee }: { groupId: string; invitee: Invitee }) {
  const t = useTexts(groupTexts);
  const invite = useSocialChange(({ groups }) =>
    groups.invite({ id: groupId, athleteId: invitee.id }),
  );
  if (invitee.membership === "member")
    return <AthleteRow athlete={invitee} detail={t("isMember")} />;
  if (invitee.membership === "invited" || invite.isSuccess) {
    return (
      <AthleteRow athlete={invitee} detail={t("isInvited")}>
        <Icon icon={Check} colour="accent" />
      </AthleteRow>
    );
  }
  return (
    <AthleteRow athlete={invitee}>
      <IconButton
        icon={UserPlus}
        label={t("inviteName", { name: invitee.name })}
        isDisabled={invite.isPending}
        onPress={invite.mutate}
      />
    </AthleteRow>
  );
}
