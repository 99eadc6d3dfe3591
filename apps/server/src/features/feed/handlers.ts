import { asCommand, transact } from "../../call";
import { newestFirstPage } from "../../db/paging";
import { namedPageOf, selectSeenAthletes } from "../social/athletes";
import { approaching, optedIn } from "../social/procedures";
import { makeActivityCard } from "./activityCards";
import { deletePost, savePost, setCheer } from "./changePosts";
import { deleteComment, listComments, saveComment } from "./comments";
import { listFeed, listPostsOfAthlete, listPostsOfGroup, readPost } from "./readPosts";
import { readVisiblePost } from "./visiblePosts";

const { posts } = optedIn.social;

export const postHandlers = {
  feed: posts.feed.handler(({ input, context }) => listFeed(context, input.cursor)),
  listOfAthlete: posts.listOfAthlete.handler(({ input, context }) =>
    listPostsOfAthlete(context, input),
  ),
  listOfGroup: posts.listOfGroup.handler(({ input, context }) => listPostsOfGroup(context, input)),
  get: posts.get.handler(({ input, context }) => readPost(context, input.id)),

  save: approaching.social.posts.save.handler(
    asCommand((call, draft) => savePost(call, call.userId, draft)),
  ),
  delete: posts.delete.handler(asCommand(deletePost)),
  previewActivity: posts.previewActivity.handler(({ input: { id }, context }) =>
    transact(context, (call) => makeActivityCard(call, { userId: call.userId, id })),
  ),

  cheer: posts.cheer.handler(asCommand(setCheer)),
  listCheers: posts.listCheers.handler(
    async ({ input: { id, cursor }, context: { db, userId } }) => {
      await readVisiblePost(db, userId, id);
      const athletes = selectSeenAthletes(db, userId)
        .innerJoin("cheer", "cheer.userId", "user.id")
        .where("postId", "=", id);
      return namedPageOf(
        await newestFirstPage(athletes, { time: "cheer.createdAtMs", id: "cheer.userId" }, cursor),
      );
    },
  ),

  listComments: posts.listComments.handler(({ input, context: { db, userId } }) =>
    listComments(db, userId, input),
  ),
  saveComment: approaching.social.posts.saveComment.handler(asCommand(saveComment)),
  deleteComment: posts.deleteComment.handler(asCommand(deleteComment)),
};
