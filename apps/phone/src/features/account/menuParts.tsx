import { namedAthleteOf } from "@stomp/contract/account/schemas";
import { findRegion } from "@stomp/rules/account/regions";
import Pencil from "lucide-react-native/icons/pencil";
import Settings from "lucide-react-native/icons/settings";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Avatar } from "../../ui/Avatar";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Column, Row } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { Text } from "../../ui/Text";
import { useProfile } from "./profile";
import { settingsTexts } from "./settingsTexts";
import { accountTexts } from "./texts";

export function ProfileCard() {
  const t = useTexts(accountTexts);
  const navigation = useAppNavigation();
  const profile = useProfile();
  if (!profile) return null;

  const athlete = namedAthleteOf(profile);
  const facts = [profile.displayName && `@${profile.handle}`, findRegion(profile.region)?.name];
  return (
    <Card label={t("editProfile")} onPress={() => navigation.navigate("EditProfile")}>
      <Row gap={16}>
        <Avatar athlete={athlete} size={56} />
        <Column gap={0} fills>
          <Text variant="heading" numberOfLines={2}>
            {athlete.name}
          </Text>
          <Text variant="caption">{facts.filter(Boolean).join(" · ") || t("completeProfile")}</Text>
        </Column>
        <Icon icon={Pencil} colour="muted" />
      </Row>
    </Card>
  );
}

export function AccountMenuRows() {
  const t = useTexts(accountTexts);
  const settings = useTexts(settingsTexts);
  const navigation = useAppNavigation();
  return (
    <>
      <ListRow
        icon={ShieldCheck}
        title={t("privacy")}
        onPress={() => navigation.navigate("Privacy")}
      />
      <ListRow
        icon={Settings}
        title={settings("title")}
        onPress={() => navigation.navigate("Settings")}
      />
    </>
  );
}
