import { signedIn } from "../../http/procedures";
import { deleteActivity, editActivity, saveActivity } from "./saveActivity";

export const activityWriteHandlers = {
  save: signedIn.activities.save.handler(({ input, context }) => {
    const { id, source, timeZone, track, stamp, ...details } = input;
    const trackBytes = Buffer.from(track, "base64");
    return saveActivity(context, {
      userId: context.userId,
      id,
      source,
      timeZone,
      trackBytes,
      details,
      stamp,
    });
  }),

  edit: signedIn.activities.edit.handler(({ input: { id, stamp, ...details }, context }) =>
    editActivity(context, { userId: context.userId, id, details, stamp }),
  ),

  delete: signedIn.activities.delete.handler(async ({ input, context }) => {
    await deleteActivity(context, { userId: context.userId, id: input.id });
    return {};
  }),
};
