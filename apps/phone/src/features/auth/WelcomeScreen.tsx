import Flag from "lucide-react-native/icons/flag";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTexts } from "../../i18n/wording";
import { Icon } from "../../ui/Icon";
import { Row } from "../../ui/layout";
import { LegalLinks } from "../../ui/LegalLinks";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { SignInButtons } from "./SignInButtons";
import { authTexts } from "./texts";
import { WelcomePicture } from "./WelcomePicture";

const PROMISES = [
  { name: "promiseCapture", icon: Flag },
  { name: "promisePrivate", icon: ShieldCheck },
  { name: "promiseOffline", icon: WifiOff },
] as const;

export function WelcomeScreen() {
  const t = useTexts(authTexts);
  return (
    <Screen hero={<WelcomePicture />} footer={<SignInButtons />}>
      <Text variant="numberHero" role="heading">
        STOMP
      </Text>
      {PROMISES.map(({ name, icon }) => (
        <Row key={name}>
          <Icon icon={icon} colour="accent" />
          <Text>{t(name)}</Text>
        </Row>
      ))}
      <LegalLinks />
    </Screen>
  );
}
