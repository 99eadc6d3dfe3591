import Flag from "lucide-react-native/icons/flag";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useWindowDimensions, View } from "react-native";
import { useTexts } from "../../i18n/wording";
import { Icon } from "../../ui/Icon";
import { Row } from "../../ui/layout";
import { LegalLinks } from "../../ui/LegalLinks";
import { LoopPicture } from "../../ui/map/LoopPicture";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { useTheme } from "../../ui/theme";
import { SignInButtons } from "./SignInButtons";
import { authTexts } from "./texts";

/** The picture takes the room that the promises and the sign-in buttons leave. */
const HEIGHT_BELOW_PICTURE = { fixed: 250, ofText: 240 };
const MIN_PICTURE_HEIGHT = 120;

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

function WelcomePicture() {
  const window = useWindowDimensions();
  const textScale = window.fontScale * useTheme().fontScale;
  const { fixed, ofText } = HEIGHT_BELOW_PICTURE;
  const height = Math.max(MIN_PICTURE_HEIGHT, window.height - fixed - ofText * textScale);
  return (
    <View aria-hidden style={{ height }}>
      <LoopPicture />
    </View>
  );
}
