import { oc } from "@orpc/contract";
import * as z from "zod";
import { appearance, namedAthlete } from "../account/schemas";
import { sharedActivity } from "../activities/schemas";
import { byId, done, id, pageById, pageOf, pageQuery, text } from "../common";
import { POST_AUDIENCES } from "./kinds";

export const MAX_POST_PHOTOS = 4;
export const MAX_COMMENT_LENGTH = 1000;

export const postDraft = z
  .object({
    id,
    text: text(2000).default(""),
    photoIds: z.array(id).max(MAX_POST_PHOTOS).default([]),
    activityId: id.nullable().default(null),
    audience: z.enum(POST_AUDIENCES).default("friends"),
    groupId: id.nullable().default(null),
  })
  .refine((post) => post.text !== "" || post.photoIds.length > 0 || post.activityId !== null, {
    path: ["text"],
    message: "A post needs a text, a photo or an activity",
  })
  .refine((post) => (post.audience === "group") === (post.groupId !== null), {
    path: ["groupId"],
    message: "It goes with the audience group, and with no other",
  });
export type PostDraft = z.infer<typeof postDraft>;

const writing = z.object({
  id,
  author: appearance,
  text: z.string(),
  createdAtMs: z.int(),
  isEdited: z.boolean(),
  isMine: z.boolean(),
  canDelete: z.boolean(),
});
export type Comment = z.infer<typeof writing>;

const post = writing.extend({
  audience: z.enum(POST_AUDIENCES),
  group: z.object({ id, name: z.string() }).nullable(),
  photoIds: z.array(id),
  activity: sharedActivity.nullable(),
  /** Only its author gets it. */
  activityId: id.nullable(),
  trainedWith: z.array(namedAthlete),
  cheerCount: z.int(),
  hasCheered: z.boolean(),
  commentCount: z.int(),
});
export type Post = z.infer<typeof post>;

export const commentDraft = z.object({ id, postId: id, text: text(MAX_COMMENT_LENGTH).min(1) });
export type CommentDraft = z.infer<typeof commentDraft>;

export const postEndpoints = {
  feed: oc.route({ method: "GET", path: "/feed" }).input(pageQuery).output(pageOf(post)),
  listOfAthlete: oc
    .route({ method: "GET", path: "/athletes/{id}/posts" })
    .input(pageById)
    .output(pageOf(post)),
  listOfGroup: oc
    .route({ method: "GET", path: "/groups/{id}/posts" })
    .input(pageById)
    .output(pageOf(post)),
  get: oc.route({ method: "GET", path: "/posts/{id}" }).input(byId).output(post),
  /** Creates or edits. The phone chooses the id, so a repeat posts once. */
  save: oc.route({ method: "PUT", path: "/posts/{id}" }).input(postDraft).output(done),
  delete: oc.route({ method: "DELETE", path: "/posts/{id}" }).input(byId).output(done),
  /** One's own activity as a post would show it. */
  previewActivity: oc
    .route({ method: "POST", path: "/activities/{id}/card" })
    .input(byId)
    .output(sharedActivity),

  cheer: oc
    .route({ method: "PUT", path: "/posts/{id}/cheer" })
    .input(byId.extend({ hasCheered: z.boolean() }))
    .output(done),
  listCheers: oc
    .route({ method: "GET", path: "/posts/{id}/cheers" })
    .input(pageById)
    .output(pageOf(namedAthlete)),
  listComments: oc
    .route({ method: "GET", path: "/posts/{id}/comments" })
    .input(pageById)
    .output(pageOf(writing)),
  saveComment: oc.route({ method: "PUT", path: "/comments/{id}" }).input(commentDraft).output(done),
  deleteComment: oc.route({ method: "DELETE", path: "/comments/{id}" }).input(byId).output(done),
};
