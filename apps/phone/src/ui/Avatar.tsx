import type { Appearance } from "@stomp/contract/account/schemas";
import User from "lucide-react-native/icons/user";
import { View } from "react-native";
import { IconDisc } from "./Icon";
import { Column } from "./layout";
import { Photo } from "./Photo";
import { Text } from "./Text";
import { useTheme, withOpacity, type ColourName } from "./theme";

const TINTS: ColourName[] = ["orange", "gold", "green", "blue", "violet", "pink", "teal"];

/** An athlete's photo or initial. It stands beside the name, so screen readers skip it. */
export function Avatar({ athlete, size = 40 }: { athlete: Appearance; size?: number }) {
  const { colours } = useTheme();
  if (athlete.kind === "anonymous") return <IconDisc icon={User} colour="muted" size={size} />;

  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: withOpacity(colours[tintOf(athlete.id)], 0.3),
  };
  const [letter] = athlete.name.replace(/^@/, "").toUpperCase();
  const initial = (
    <Text
      variant="strong"
      allowFontScaling={false}
      style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
    >
      {letter}
    </Text>
  );
  return (
    <View aria-hidden>
      {athlete.avatarId ? (
        <Photo id={athlete.avatarId} size="thumbnail" placeholder={initial} style={disc} />
      ) : (
        <Column align="center" justify="center" style={disc}>
          {initial}
        </Column>
      )}
    </View>
  );
}

function tintOf(athleteId: string): ColourName {
  return TINTS[parseInt(athleteId.slice(0, 4), 16) % TINTS.length]!;
}
