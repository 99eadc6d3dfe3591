import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { useOutbox } from "../data/hooks";
import { useProfile } from "../features/account/profile";
import { SignOutRow } from "../features/auth/SignOutRow";
import { useRecording } from "../features/recording/useRecording";
import { useTexts } from "../i18n/wording";
import type { ScreenProps } from "../navigation/navigation";
import { Slot } from "../navigation/slots";
import { Card, Section } from "../ui/Card";
import { LegalLinks } from "../ui/LegalLinks";
import { ListRow } from "../ui/ListRow";
import { Screen } from "../ui/Screen";
import { appTexts } from "./texts";

const SECTIONS = ["menuWork", "menuTraining", "menuStore", "menuAccount", "menuHelp"] as const;

export function MenuScreen({ navigation }: ScreenProps<"Menu">) {
  const t = useTexts(appTexts);
  const hasRole = Boolean(useProfile()?.roles.length);
  const queuedCount = useOutbox().data?.length ?? 0;
  const hasRecording = useRecording() !== null;

  return (
    <Screen title={t("menu")}>
      <Slot name="menuProfile" />
      {SECTIONS.filter((name) => name !== "menuWork" || hasRole).map((name) => (
        <Section key={name} title={t(name)}>
          <Card isFlush>
            <Slot name={name} />
          </Card>
        </Section>
      ))}
      <Card isFlush>
        <ListRow
          icon={CloudUpload}
          title={t("unsent")}
          value={String(queuedCount)}
          onPress={() => navigation.navigate("Unsent")}
        />
        <SignOutRow unsentCount={queuedCount + (hasRecording ? 1 : 0)} />
      </Card>
      <LegalLinks />
    </Screen>
  );
}
