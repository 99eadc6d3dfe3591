import CalendarDays from "lucide-react-native/icons/calendar-days";
import Heart from "lucide-react-native/icons/heart";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { useTexts } from "../../i18n/wording";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Column } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { useScreenInsets } from "../../ui/Screen";
import { EmptyState, LoadingState } from "../../ui/states";
import { SCREEN_PADDING } from "../../ui/theme";
import { useConsent, useProfile } from "../account/profile";
import { socialTexts } from "./texts";

/** Shows its children once the athlete has opted in, and until then what opting in means. */
export function SocialGate({ children }: { children: ReactNode }) {
  const t = useTexts(socialTexts);
  const profile = useProfile();
  const consent = useConsent("social");
  const paddingBottom = 32 + useScreenInsets().bottom;
  if (!profile) return <LoadingState />;
  if (consent.isGiven) return children;
  return (
    <Column fills gap={8} style={{ paddingHorizontal: SCREEN_PADDING, paddingBottom }}>
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: 4 }}>
        <EmptyState icon={Users} title={t("gateTitle")} body={t("gateBody")} />
        <Card isFlush>
          <ListRow icon={Heart} iconColour="pink" title={t("gateFeed")} />
          <ListRow icon={CalendarDays} iconColour="blue" title={t("gateGroups")} />
          <ListRow icon={ShieldCheck} iconColour="green" title={t("gatePrivacy")} />
        </Card>
      </ScrollView>
      <Button label={t("optIn")} isBusy={consent.isChanging} onPress={() => consent.change(true)} />
    </Column>
  );
}
