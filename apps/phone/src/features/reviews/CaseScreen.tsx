import { zodResolver } from "@hookform/resolvers/zod";
import { statement, type Decision, type ReviewCase } from "@stomp/contract/championships/reviews";
import type { Submission } from "@stomp/contract/championships/schemas";
import { useMutation, useQuery } from "@tanstack/react-query";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useForm } from "react-hook-form";
import { useApi } from "../../data/hooks";
import { useRefresh } from "../../data/useRefresh";
import { useAthleteName } from "../../i18n/athleteName";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { Card, Section } from "../../ui/Card";
import { useDiscardGuard } from "../../ui/feedback";
import { FormText } from "../../ui/formFields";
import { Row } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { Photo } from "../../ui/Photo";
import { Screen } from "../../ui/Screen";
import { Loaded, shownData } from "../../ui/states";
import { reasonTexts } from "./reasons";
import { Recordings } from "./Recordings";
import { reviewTexts } from "./texts";

export function CaseScreen({ route }: ScreenProps<"ReviewCase">) {
  const { id } = route.params;
  const t = useTexts(reviewTexts);
  const nameOf = useAthleteName();
  const { reviews } = useApi().championships;
  const query = useQuery(reviews.get.queryOptions({ input: { id } }));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(statement),
    defaultValues: { text: "" },
  });
  const decide = useMutation(
    reviews.decide.mutationOptions({
      onSuccess: useDiscardGuard(formState.isDirty),
      onSettled: useRefresh("championships"),
    }),
  );

  const buttonFor = (decision: Decision) => ({
    flex: 1,
    isBusy: decide.isPending && decide.variables.decision === decision,
    onPress: handleSubmit(({ text }) => decide.mutate({ id, decision, text })),
  });
  const shown = shownData(query);
  const footer = shown && (
    <>
      <FormText control={control} name="text" label={t("noteToAthlete")} />
      <Row>
        <Button variant="danger" label={t("reject")} {...buttonFor("rejected")} />
        <Button label={t("markValid")} {...buttonFor("valid")} />
      </Row>
    </>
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
