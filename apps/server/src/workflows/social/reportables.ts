import type { ReportKind } from "@stomp/contract/social/kinds";
import type { Db } from "../../db/database";
import { updateProfile } from "../../features/account/profile";
import { randomHandle } from "../../features/account/users";
import { cancelEvents } from "../../features/events/changeEvents";
import { readVisibleEvent } from "../../features/events/readEvents";
import { removePost } from "../../features/feed/changePosts";
import { readVisibleComment, removeComment } from "../../features/feed/comments";
import { selectVisiblePosts } from "../../features/feed/visiblePosts";
import { removeGroup } from "../../features/groups/changeGroups";
import { readGroup } from "../../features/groups/readGroups";
import { readReportedMessage, removeMessage } from "../../features/messages/changeMessages";
import { removeRoute } from "../../features/routes/changeRoutes";
import { readAthlete } from "../../features/social/athletes";
import { notFound } from "../../http/errors";

type Evidence = { authorId: string; text: string; photoIds?: string[] };

type Reportable = {
  /** Refuses as not found what the reporter cannot see. */
  read(db: Db, sighting: { viewerId: string; id: string }): Promise<Evidence>;
  /** Does nothing where it is gone already. */
  remove(db: Db, id: string, nowMs: number): Promise<unknown>;
};

export const REPORTABLES: Record<ReportKind, Reportable> = {
  profile: {
    async read(db, { viewerId, id }) {
      const { name, handle, avatarId } = (await readAthlete(db, { viewerId, athleteId: id }))
        .athlete;
      const text = [...new Set([name, `@${handle}`])].join("\n");
      return { authorId: id, text, photoIds: avatarId ? [avatarId] : [] };
    },
    remove: (db, id) =>
      updateProfile(db, id, { handle: randomHandle(), displayName: null, avatarId: null }),
  },

  post: {
    async read(db, { viewerId, id }) {
      const post = await selectVisiblePosts(db, viewerId)
        .select("text")
        .where("post.id", "=", id)
        .executeTakeFirstOrThrow(() => notFound("post"));
      const photos = await db
        .selectFrom("postPhoto")
        .select("mediaId")
        .where("postId", "=", id)
        .execute();
      return { ...post, photoIds: photos.map(({ mediaId }) => mediaId) };
    },
    remove: removePost,
  },

  comment: {
    read: (db, { viewerId, id }) => readVisibleComment(db, viewerId, id),
    remove: removeComment,
  },

  message: { read: readReportedMessage, remove: removeMessage },

  route: {
    read: (db, { id }) =>
      db
        .selectFrom("route")
        .select(["authorId", "name as text"])
        .where("id", "=", id)
        .where("isPublic", "=", 1)
        .executeTakeFirstOrThrow(() => notFound("route")),
    remove: removeRoute,
  },

  group: {
    async read(db, { viewerId, id }) {
      const { ownerId, name, description } = await readGroup(db, viewerId, id);
      return { authorId: ownerId, text: `${name}\n${description}` };
    },
    remove: removeGroup,
  },

  event: {
    async read(db, { viewerId, id }) {
      const { hostId, title, placeName, description } = await readVisibleEvent(db, viewerId, id);
      return { authorId: hostId, text: `${title}\n${placeName}\n${description}` };
    },
    remove: (db, id, nowMs) => cancelEvents(db, { id }, nowMs),
  },
};
