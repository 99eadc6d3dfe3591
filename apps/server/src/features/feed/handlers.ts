import { asCommand, transact } from "../../call";
import { approaching, optedIn } from "../social/procedures";
import { makeActivityCard } from "./activityCards";
import { deletePost, savePost } from "./changePosts";
import { listCheers, setCheer } from "./cheers";
import { deleteComment, listComments, saveComment } from "./comments";
import { listFeed, listPostsOfAthlete, listPostsOfGroup, readPost } from "./readPosts";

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
  listCheers: posts.listCheers.handler(({ input, context: { db, userId } }) =>
    listCheers(db, userId, input),
  ),

  listComments: posts.listComments.handler(({ input, context: { db, userId } }) =>
    listComments(db, userId, input),
  ),
  saveComment: approaching.social.posts.saveComment.handler(asCommand(saveComment)),
  deleteComment: posts.deleteComment.handler(asCommand(deleteComment)),
};
