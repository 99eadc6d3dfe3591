import { ATHLETE_LISTS, type AthleteProfile } from "@stomp/contract/social/athletes";
import { findRegion } from "@stomp/rules/account/regions";
import Check from "lucide-react-native/icons/check";
import { useSession } from "../../data/hooks";
import { commonTexts } from "../../i18n/commonTexts";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Avatar } from "../../ui/Avatar";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Stat } from "../../ui/figures";
import { Column, Row } from "../../ui/layout";
import { FittedText, Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { useConfirmedChange, useSocialChange } from "./hooks";
import { RequestRow } from "./Requests";
import { socialTexts } from "./texts";

export function ProfileCard(profile: AthleteProfile) {
  const t = useTexts(socialTexts);
  const format = useFormat();
  const navigation = useAppNavigation();
  const { athlete, standing, details } = profile;
  const isOwn = athlete.id === useSession().userId;
  const handle = `@${athlete.handle}`;
  const hasName = athlete.name !== handle;
  const facts = [
    hasName && handle,
    details?.region && findRegion(details.region)?.name,
    standing.followedBy === "approved" && t("followsYou"),
  ].filter(Boolean);
  return (
    <>
      <Card>
        <Column gap={0}>
          <Row justify="center" style={{ marginBottom: 8 }}>
            <Avatar athlete={athlete} size={80} />
          </Row>
          <FittedText
            variant="title"
            isCentred
            adjustsFontSizeToFit
            numberOfLines={hasName ? 2 : 1}
          >
            {athlete.name}
          </FittedText>
          {details && (
            <Text variant="numberSmall" colour="accent" isCentred>
              {t("level", { level: details.level })}
            </Text>
          )}
          {facts.length > 0 && (
            <Text variant="caption" isCentred>
              {facts.join(" · ")}
            </Text>
          )}
        </Column>
        {details && (
          <Row gap={0}>
            {ATHLETE_LISTS.map((list) => (
              <Touchable
                key={list}
                style={{ flex: 1 }}
                onPress={() => navigation.push("People", { id: athlete.id, list })}
              >
                <Stat isCentred value={format.number(details.counts[list])} label={t(list)} />
              </Touchable>
            ))}
          </Row>
        )}
        {isOwn ? (
          <Button
            variant="secondary"
            label={t("editProfile")}
            onPress={() => navigation.navigate("EditProfile")}
          />
        ) : (
          <Row gap={8} align="stretch">
            <FollowButton {...profile} />
            <FriendButton {...profile} />
          </Row>
        )}
      </Card>
      {(standing.friendship === "received" || standing.followedBy === "requested") && (
        <Card isFlush>
          {standing.friendship === "received" && (
            <RequestRow kind="friendRequest" athlete={athlete} />
          )}
          {standing.followedBy === "requested" && (
            <RequestRow kind="followRequest" athlete={athlete} />
          )}
        </Card>
      )}
    </>
  );
}

function FollowButton({
  athlete: { id, name },
  standing: { following, friendship },
}: AthleteProfile) {
  const t = useTexts(socialTexts);
  const isFollowing = following === "approved";
  const follow = useSocialChange(({ athletes }) => athletes.follow({ id }));
  const unfollow = useConfirmedChange(
    isFollowing
      ? { title: t("unfollowQuestion", { name }), confirmLabel: t("unfollow") }
      : { title: t("withdrawQuestion"), confirmLabel: t("withdraw") },
    ({ athletes }) => athletes.unfollow({ id }),
  );
  // Friendship gives all that following would.
  if (following === "none" && friendship === "friends") return null;
  if (following === "none")
    return (
      <Button flex={1} label={t("follow")} isBusy={follow.isPending} onPress={follow.mutate} />
    );
  return (
    <Button
      flex={1}
      variant="secondary"
      icon={isFollowing ? Check : undefined}
      label={t(isFollowing ? "following" : "requested")}
      onPress={unfollow}
    />
  );
}

function FriendButton({ athlete: { id, name }, standing: { friendship } }: AthleteProfile) {
  const t = useTexts(socialTexts);
  const common = useTexts(commonTexts);
  const isFriend = friendship === "friends";
  const ask = useSocialChange(({ athletes }) => athletes.befriend({ id }));
  const unfriend = useConfirmedChange(
    isFriend
      ? { title: t("unfriendQuestion", { name }), confirmLabel: common("remove") }
      : { title: t("withdrawQuestion"), confirmLabel: t("withdraw") },
    ({ athletes }) => athletes.unfriend({ id }),
  );
  if (friendship === "received") return null;
  if (friendship === "none")
    return (
      <Button
        flex={1}
        variant="secondary"
        label={t("addFriend")}
        isBusy={ask.isPending}
        onPress={ask.mutate}
      />
    );
  return (
    <Button
      flex={1}
      variant="secondary"
      icon={isFriend ? Check : undefined}
      label={t(isFriend ? "friends" : "requestSent")}
      onPress={unfriend}
    />
  );
}
