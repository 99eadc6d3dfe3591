import { namedAthleteOf, type NamedAthlete } from "@stomp/contract/account/schemas";
import type { Professional } from "@stomp/contract/professionals/schemas";
import { findRegion } from "@stomp/rules/account/regions";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import { useTexts } from "../../i18n/wording";
import { Avatar } from "../../ui/Avatar";
import { Card } from "../../ui/Card";
import { Column } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { Text } from "../../ui/Text";
import { directoryTexts } from "./texts/directory";

function athleteOf({ id, handle, name, avatarId }: Professional): NamedAthlete {
  return namedAthleteOf({ id, handle, displayName: name, avatarId });
}

function useKindAndRegion({ kind, region }: Professional): string {
  return [useTexts(directoryTexts)(kind), findRegion(region)?.name].join(" · ");
}

type ProfessionalRowProps = { professional: Professional; status?: string; onPress(): void };

export function ProfessionalRow({ professional, status, onPress }: ProfessionalRowProps) {
  const detail = [useKindAndRegion(professional), status].filter(Boolean).join("\n");
  return (
    <ListRow
      title={professional.name}
      detail={detail}
      leading={<Avatar athlete={athleteOf(professional)} size={48} />}
      onPress={onPress}
    />
  );
}

export function ProfessionalCard({ professional }: { professional: Professional }) {
  const t = useTexts(directoryTexts);
  return (
    <>
      <Column gap={4} align="center" style={{ paddingVertical: 12 }}>
        <Avatar athlete={athleteOf(professional)} size={96} />
        <Text variant="title" isCentred>
          {professional.name}
        </Text>
        <Text isCentred>{useKindAndRegion(professional)}</Text>
        <Text variant="caption">@{professional.handle}</Text>
      </Column>
      <Card>
        <Text>{professional.bio}</Text>
      </Card>
      <Card isFlush>
        <ListRow
          icon={BadgeCheck}
          iconColour="accent"
          title={t("credentials")}
          detail={professional.credentials}
        />
      </Card>
    </>
  );
}
