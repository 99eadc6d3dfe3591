import type { ChampionshipDetail, OwnEntry } from "@stomp/contract/championships/schemas";
import { isRunning } from "@stomp/rules/championships/championship";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Hourglass from "lucide-react-native/icons/hourglass";
import Trophy from "lucide-react-native/icons/trophy";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Banner } from "../../ui/Banner";
import { reasonTexts } from "../reviews/reasons";
import { reviewTexts } from "../reviews/texts";
import { entryStepOf } from "./entryStep";
import { entryTexts } from "./entryTexts";

/** What the entrant most needs to know about their entry. */
export function EntryNotice({ championship }: { championship: ChampionshipDetail }) {
  const { id, state, prize, feeCents, entry } = championship;
  const t = useTexts(entryTexts);
  const reviewText = useTexts(reviewTexts);
  const { navigate } = useAppNavigation();
  if (state === "cancelled")
    return (
      <Banner tone="warning" title={t("cancelled")} body={feeCents ? t("refunded") : undefined} />
    );
  if (!entry) return null;

  const { review } = entry;
  if (entry.prize) {
    const correct = { label: t("correctClaim"), onPress: () => navigate("ClaimPrize", { id }) };
    return (
      <Banner
        icon={Trophy}
        title={t(entry.prize)}
        body={prize}
        action={entry.prize === "claimed" ? correct : undefined}
      />
    );
  }
  if (entry.state === "withdrawn") return <Banner title={t("withdrawn")} />;
  if (entry.state === "pending")
    return <Banner icon={Hourglass} title={t("pending")} body={t("pendingBody")} />;
  if (entry.state === "flagged")
    return (
      <FlagNotice reasons={entry.reasons} canAddPhoto={entryStepOf(championship) === "addPhoto"} />
    );
  if (entry.state === "rejected") {
    const appeal = { label: reviewText("appeal"), onPress: () => navigate("AppealEntry", { id }) };
    return (
      <Banner
        tone="danger"
        title={t("rejected")}
        body={review.note ?? undefined}
        action={review.canAppeal && isRunning(state) ? appeal : undefined}
      />
    );
  }
  if (review.note)
    return <Banner icon={CircleCheck} title={reviewText("cleared")} body={review.note} />;

  return <ProgressNotice championship={championship} />;
}

function FlagNotice({
  reasons,
  canAddPhoto,
}: {
  reasons: OwnEntry["reasons"];
  canAddPhoto: boolean;
}) {
  const t = useTexts(entryTexts);
  const reasonText = useTexts(reasonTexts);
  const outlook = t(canAddPhoto && reasons.length === 1 ? "photoLiftsFlag" : "flaggedBody");
  const body = [...reasons.map((reason) => reasonText(`${reason}Why`)), outlook].join(" ");
  if (reasons.every((reason) => reason === "winnersPhoto"))
    return <Banner icon={Hourglass} title={t("photoInReview")} body={body} />;
  return <Banner tone="warning" title={t("flagged")} body={body} />;
}

/** For an entry with nothing against it. */
function ProgressNotice({
  championship: { kind, state, needsPhoto, entry },
}: {
  championship: ChampionshipDetail;
}) {
  const t = useTexts(entryTexts);
  const format = useFormat();
  const submission = entry?.submissions.at(-1);
  if (state !== "open" && !entry?.canSubmit) return null;
  if (!submission) {
    if (entry?.score && !needsPhoto) return null;
    const advice = needsPhoto ? "enteredNeedsPhoto" : "enteredBody";
    return (
      <Banner
        icon={CircleCheck}
        title={t("entered")}
        body={t(kind === "weightLoss" ? "enteredWeightLoss" : advice)}
      />
    );
  }
  if (kind === "weightLoss") return null;
  return (
    <Banner
      icon={CircleCheck}
      title={t("submitted")}
      body={t("submittedBody", { time: format.dateTime(submission.atMs) })}
    />
  );
}
