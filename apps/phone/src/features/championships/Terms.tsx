import type { ChampionshipDetail } from "@stomp/contract/championships/schemas";
import { deadlineMs } from "@stomp/rules/championships/championship";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Camera from "lucide-react-native/icons/camera";
import Flag from "lucide-react-native/icons/flag";
import Ticket from "lucide-react-native/icons/ticket";
import Trophy from "lucide-react-native/icons/trophy";
import { useFormat, useTexts } from "../../i18n/wording";
import { Card, Section } from "../../ui/Card";
import { Row } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { Pill } from "../../ui/Pill";
import { Text } from "../../ui/Text";
import { SPORT_ICONS, sportTexts } from "../activities/sports";
import { termsTexts } from "./termsTexts";
import { useFeeText } from "./wording";

type TermsProps = { championship: ChampionshipDetail };

export function Terms({ championship }: TermsProps) {
  const t = useTexts(termsTexts);
  return (
    <Section title={t("rules")}>
      <HowToWin championship={championship} />
      <Facts championship={championship} />
      <Text variant="caption">
        {t(championship.kind === "weightLoss" ? "weightPrivacy" : "fairPlay")}
      </Text>
      {/* The App Store requires this of a contest's rules. */}
      <Text variant="caption">{t("noStoreSponsor")}</Text>
    </Section>
  );
}

function HowToWin({
  championship: { kind, sports, countedMembers, needsPhoto, rules },
}: TermsProps) {
  const t = useTexts(termsTexts);
  const sportName = useTexts(sportTexts);
  return (
    <Card>
      <Text>{t(kind, { members: countedMembers })}</Text>
      {rules ? <Text>{rules}</Text> : null}
      <Row gap={8} wraps>
        {sports.map((sport) => (
          <Pill key={sport} isSmall icon={SPORT_ICONS[sport]} label={sportName(sport)} />
        ))}
        {needsPhoto && <Pill isSmall icon={Camera} label={t("needsPhoto")} />}
      </Row>
    </Card>
  );
}

function Facts({ championship }: TermsProps) {
  const { startAtMs, endAtMs, prize, prizePlaces, entrantCount, capacity } = championship;
  const t = useTexts(termsTexts);
  const format = useFormat();
  const places = { taken: format.number(entrantCount), total: format.number(capacity) };
  return (
    <Card isFlush>
      <ListRow
        icon={CalendarDays}
        iconColour="green"
        title={format.dateTime(startAtMs)}
        detail={t("start")}
      />
      <ListRow
        icon={Flag}
        iconColour="orange"
        title={format.dateTime(endAtMs)}
        detail={t("endAndDeadline", { time: format.dateTime(deadlineMs(championship)) })}
      />
      <ListRow
        icon={Trophy}
        iconColour="gold"
        title={prize}
        detail={t("prizeFor", { count: prizePlaces })}
      />
      <ListRow
        icon={Ticket}
        iconColour="blue"
        title={useFeeText(championship)}
        detail={t("placesTaken", places)}
      />
    </Card>
  );
}
