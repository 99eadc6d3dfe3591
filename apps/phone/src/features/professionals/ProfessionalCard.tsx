import { namedAthleteOf, type NamedAthlete } from "@stomp/contract/account/schemas";
import type { Professional } from "@stomp/contract/professionals/schemas";
import { findRegion } from "@stomp/rules/account/regions";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import { useTexts } from "../../i18n/wording";
import { Avatar } from "../../ui/Avatar";
import { Card } from "../../ui/Card";
import { Column, Row } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { FittedText, Text } from "../../ui/Text";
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

/** Enough of a professional to choose among several. */
export function ProfessionalTeaser({
  professional,
  onPress,
}: Pick<ProfessionalRowProps, "professional" | "onPress">) {
  return (
    <Card onPress={onPress}>
      <Row>
        <Avatar athlete={athleteOf(professional)} size={48} />
        <Column gap={0} fills>
          <FittedText variant="heading">{professional.name}</FittedText>
          <Text variant="label" colour="accent">
            {useKindAndRegion(professional)}
          </Text>
        </Column>
      </Row>
      <Text colour="muted" numberOfLines={2}>
        {professional.bio}
      </Text>
    </Card>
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
        <ListRow icon={GraduationCap} title={t("credentials")} detail={professional.credentials} />
      </Card>
    </>
  );
}
