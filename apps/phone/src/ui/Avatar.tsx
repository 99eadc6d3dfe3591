import type { Appearance } from "@stomp/contract/account/schemas";
import User from "lucide-react-native/icons/user";
import { View } from "react-native";
import { IconDisc } from "./Icon";
import { Column } from "./layout";
import { Photo } from "./Photo";
import { Text } from "./Text";
import { useTheme, withOpacity, type ColourName } from "./theme";

const TINTS: ColourName[] = ["orange", "gold", "green", "blue", "violet", "pink", "teal"];

type Named = { id: string; name: string };

/** An athlete's photo or initial. It stands beside the name, so screen readers skip it. */
export function Avatar({ athlete, size = 40 }: { athlete: Appearance; size?: number }) {
  if (athlete.kind === "anonymous") return <IconDisc icon={User} colour="muted" size={size} />;
  const initial = <Initial named={athlete} size={size} borderRadius={size / 2} />;
  if (!athlete.avatarId) return initial;
  return (
    <View aria-hidden>
      <Photo
        id={athlete.avatarId}
        size="thumbnail"
        placeholder={initial}
        style={{ width: size, height: size, borderRadius: size / 2 }}
      />
    </View>
  );
}

/** What an avatar is to an athlete, for a group or a team. */
export function Emblem({ group, size }: { group: Named; size: number }) {
  return <Initial named={group} size={size} borderRadius={size / 4} />;
}

function Initial({
  named: { id, name },
  size,
  borderRadius,
}: {
  named: Named;
  size: number;
  borderRadius: number;
}) {
  const backgroundColor = withOpacity(useTheme().colours[tintOf(id)], 0.3);
  const [letter] = name.replace(/^@/, "").toUpperCase();
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius, backgroundColor }}
    >
      <Text
        variant="strong"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
      >
        {letter}
      </Text>
    </Column>
  );
}

function tintOf(id: string): ColourName {
  return TINTS[parseInt(id.slice(0, 4), 16) % TINTS.length]!;
}
