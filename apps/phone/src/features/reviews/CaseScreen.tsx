import { type Decision, type ReviewCase } from "@stomp/contract/championships/reviews";
import type { Submission } from "@stomp/contract/championships/schemas";
import { useQuery } from "@tanstack/react-query";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useApi } from "../../data/hooks";
import { useAthleteName } from "../../i18n/athleteName";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { Card, Section } from "../../ui/Card";
import { Row } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { Photo } from "../../ui/Photo";
import { Screen } from "../../ui/Screen";
import { Loaded, shownData } from "../../ui/states";
import { reasonTexts } from "./reasons";
import { Recordings } from "./Recordings";
import { reviewTexts } from "./texts";

export function CaseScreen({ route, navigation }: ScreenProps<"ReviewCase">) {
  const { id } = route.params;
  const t = useTexts(reviewTexts);
  const nameOf = useAthleteName();
  const { reviews } = useApi().championships;
  const query = useQuery(reviews.get.queryOptions({ input: { id } }));
  const rule = (decision: Decision) => navigation.navigate("RuleOnCase", { id, decision });
  const shown = shownData(query);
  const footer = shown && (
    <Row align="stretch">
      <Button flex={1} variant="danger" label={t("reject")} onPress={() => rule("rejected")} />
      <Button flex={1} label={t("markValid")} onPress={() => rule("valid")} />
    </Row>
  );
  return (
    <Screen
      overline={shown && (shown.championshipName ?? t("flaggedActivity"))}
      title={shown ? nameOf(shown.athlete) : t("queue")}
      footer={footer}
    >
      <Loaded query={query}>{(review) => <Evidence review={review} />}</Loaded>
    </Screen>
  );
}

function Evidence({ review }: { review: ReviewCase }) {
  const { reasons, earlierNote, plea, submissions } = review;
  const t = useTexts(reviewTexts);
  const reasonText = useTexts(reasonTexts);
  return (
    <>
      <Card isFlush>
        {reasons.map((reason) => (
          <ListRow
            key={reason}
            icon={TriangleAlert}
            iconColour="orange"
            title={reasonText(reason)}
            detail={reasonText(`${reason}Why`)}
          />
        ))}
      </Card>
      {earlierNote ? <Banner tone="danger" title={t("rejectedBefore")} body={earlierNote} /> : null}
      {plea ? <Banner title={t("athleteSays")} body={plea} /> : null}
      <Recordings review={review} />
      {submissions.length > 0 && (
        <Section title={t("proof")}>
          {submissions.map((submission) => (
            <ProofCard key={submission.id} submission={submission} />
          ))}
        </Section>
      )}
    </>
  );
}

function ProofCard({ submission: { photoId, kg, code, atMs } }: { submission: Submission }) {
  const t = useTexts(reviewTexts);
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const expectedCode = code ? t("mustShow", { code }) : undefined;
  return (
    <Card isFlush onPress={photoId ? () => navigate("Photo", { id: photoId }) : undefined}>
      {photoId ? <Photo id={photoId} label={t("proof")} style={{ aspectRatio: 4 / 3 }} /> : null}
      <ListRow
        title={format.dateTime(atMs)}
        detail={photoId ? expectedCode : t("noPhoto")}
        value={kg === null ? undefined : format.weight(kg)}
      />
    </Card>
  );
}
