import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { useOutbox } from "../data/hooks";
import { useProfile } from "../features/account/profile";
import { SignOutRow } from "../features/auth/SignOutRow";
import { useRecording } from "../features/recording/useRecording";
import { defineTexts } from "../i18n/texts";
import { useTexts } from "../i18n/wording";
import type { ScreenProps } from "../navigation/navigation";
import { Slot } from "../navigation/slots";
import { Card, Section } from "../ui/Card";
import { LegalLinks } from "../ui/LegalLinks";
import { ListRow } from "../ui/ListRow";
import { Screen } from "../ui/Screen";
import { appTexts } from "./texts";

const sectionTexts = defineTexts("menuSections", {
  menuWork: { en: "Your work", pt: "Seu trabalho", es: "Tu trabajo" },
  menuTraining: { en: "Training and health", pt: "Treino e saúde", es: "Entrenamiento y salud" },
  menuProgress: { en: "Progress and routes", pt: "Progresso e rotas", es: "Progreso y rutas" },
  menuGear: { en: "Recording and gear", pt: "Gravação e equipamento", es: "Grabación y equipo" },
  menuStore: { en: "Store and membership", pt: "Loja e assinatura", es: "Tienda y suscripción" },
  menuAccount: { en: "Account", pt: "Conta", es: "Cuenta" },
  menuHelp: { en: "Help", pt: "Ajuda", es: "Ayuda" },
});

const SECTIONS = [
  "menuWork",
  "menuTraining",
  "menuProgress",
  "menuGear",
  "menuStore",
  "menuAccount",
  "menuHelp",
] as const;

export function MenuScreen({ navigation }: ScreenProps<"Menu">) {
  const t = useTexts(appTexts);
  const sectionName = useTexts(sectionTexts);
  const hasRole = Boolean(useProfile()?.roles.length);
  const queuedCount = useOutbox().data?.length ?? 0;
  const hasRecording = useRecording() !== null;

  return (
    <Screen title={t("menu")}>
      <Slot name="menuProfile" />
      {SECTIONS.filter((name) => name !== "menuWork" || hasRole).map((name) => (
        <Section key={name} title={sectionName(name)}>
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
