import type { ChampionshipDetail } from "@stomp/contract/championships/schemas";
import { deadlineMs } from "@stomp/rules/championships/championship";
import { useFormat, useTexts } from "../../i18n/wording";
import { Card, Section } from "../../ui/Card";
import { Divider, Row } from "../../ui/layout";
import { Text } from "../../ui/Text";
import { sportTexts } from "../activities/sports";
import { termsTexts } from "./termsTexts";
import { championshipTexts } from "./texts";
import { useFeeText } from "./wording";

export function Terms({ championship }: { championship: ChampionshipDetail }) {
  const { kind, sports, prize, prizePlaces, countedMembers, needsPhoto, rules } = championship;
  const t = useTexts(termsTexts);
  const general = useTexts(championshipTexts);
  const sportName = useTexts(sportTexts);
  const format = useFormat();
  const places = {
    taken: format.number(championship.entrantCount),
    total: format.number(championship.capacity),
  };
  return (
    <Section title={t("rules")}>
      <Card>
        <Term label={t("start")} value={format.dateTime(championship.startAtMs)} />
        <Term label={t("end")} value={format.dateTime(championship.endAtMs)} />
        <Term label={t("deadline")} value={format.dateTime(deadlineMs(championship))} />
        {sports.length > 0 && (
          <Term label={t("sports")} value={sports.map((sport) => sportName(sport)).join(", ")} />
        )}
        <Term label={t("fee")} value={useFeeText(championship)} />
        <Term label={t("entrants")} value={general("taken", places)} />
        <Term label={t("prizeFor", { count: prizePlaces })} value={prize} />
        <Term label={t("photo")} value={t(needsPhoto ? "required" : "optional")} />
        <Divider />
        <Text>{t(kind, { members: countedMembers })}</Text>
        {rules ? <Text>{rules}</Text> : null}
        <Text variant="caption">{t(kind === "weightLoss" ? "weightPrivacy" : "fairPlay")}</Text>
      </Card>
    </Section>
  );
}

function Term({ label, value }: { label: string; value: string }) {
  return (
    <Row accessible align="flex-start" gap={16}>
      <Text colour="muted">{label}</Text>
      <Text variant="strong" style={{ flex: 1, textAlign: "right" }}>
        {value}
      </Text>
    </Row>
  );
}
