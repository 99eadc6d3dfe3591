import type { Activity } from "@stomp/contract/activities/schemas";
import { statement } from "@stomp/contract/championships/reviews";
import { useQuery } from "@tanstack/react-query";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Hourglass from "lucide-react-native/icons/hourglass";
import ShieldQuestionMark from "lucide-react-native/icons/shield-question-mark";
import { useApi } from "../../data/hooks";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import { Banner } from "../../ui/Banner";
import { Card } from "../../ui/Card";
import { ListRow } from "../../ui/ListRow";
import { StatementSheet } from "./StatementSheet";
import { reviewTexts } from "./texts";

export function ActivityReviewCard({
  activity,
  isSaved,
}: {
  activity: Activity;
  isSaved: boolean;
}) {
  const wasFlagged = activity.flags.length > 0 || activity.status === "rejected";
  return isSaved && wasFlagged ? <ReviewState activity={activity} /> : null;
}

function ReviewState({ activity: { id, status } }: { activity: Activity }) {
  const t = useTexts(reviewTexts);
  const { navigate } = useAppNavigation();
  const review = useQuery(
    useApi().championships.reviews.getForActivity.queryOptions({
      input: { id },
      meta: { topics: ["activity"] },
    }),
  ).data;
  const request = () =>
    navigate("RequestReview", { activityId: id, isAppeal: status === "rejected" });

  if (review?.isWaiting)
    return <Banner icon={Hourglass} title={t("waiting")} body={t("waitingBody")} />;
  if (status === "flagged") {
    return (
      <Card isFlush>
        <ListRow
          icon={ShieldQuestionMark}
          title={t("ask")}
          detail={t("askDetail")}
          onPress={request}
        />
      </Card>
    );
  }
  if (!review?.note) return null;
  if (status === "saved")
    return <Banner icon={CircleCheck} title={t("cleared")} body={review.note} />;
  return (
    <Banner
      tone="danger"
      title={t("note")}
      body={review.note}
      action={review.canAppeal ? { label: t("appeal"), onPress: request } : undefined}
    />
  );
}

export function RequestReviewSheet({ route }: ScreenProps<"RequestReview">) {
  const { activityId, isAppeal } = route.params;
  const t = useTexts(reviewTexts);
  const { requestForActivity } = useApi().championships.reviews;
  return (
    <StatementSheet
      title={t(isAppeal ? "appeal" : "ask")}
      label={t("plea")}
      hint={t(isAppeal ? "appealHint" : "askHint")}
      schema={statement}
      onSend={(text) => requestForActivity.call({ id: activityId, text })}
    />
  );
}
