import { asCommand, callOf, transact } from "../../call";
import { spendAllowance } from "../../http/rateLimit";
import { withRole } from "../account/withRole";
import { readLink } from "./access";
import { addSlots, removeSlot, updateSlot } from "./agenda";
import { updatePresentation } from "./applications";
import { listNotes, removeNote, saveNote } from "./careFile";
import { listClients, listRequests, readClient } from "./clients";
import { acceptLink, closeLink, inviteClient, LINK_REQUESTS } from "./links";
import { findMealPlan, setMealPlan } from "./mealPlans";
import { readSharedData, readSharedDiary } from "./sharedData";
import { listSlotsOfMonth } from "./slots";
import { assignTask, listTasks, removeTask, updateTask } from "./tasks";

const pro = withRole("pro").professionals.pro;

export const proHandlers = {
  updateProfile: pro.updateProfile.handler(asCommand(updatePresentation)),

  listRequests: pro.listRequests.handler(({ context, input }) =>
    listRequests(callOf(context), input.cursor),
  ),
  invite: pro.invite.handler(async ({ context, input }) => {
    await spendAllowance(context, LINK_REQUESTS, context.userId);
    return transact(context, (call) => inviteClient(call, input.handle));
  }),
  accept: pro.accept.handler(asCommand((call, { linkId }) => acceptLink(call, "pro", linkId))),
  closeLink: pro.closeLink.handler(asCommand((call, { linkId }) => closeLink(call, "pro", linkId))),

  listClients: pro.listClients.handler(({ context }) => listClients(callOf(context))),
  getClient: pro.getClient.handler(({ context, input }) =>
    readClient(callOf(context), input.linkId),
  ),
  getShared: pro.getShared.handler(async ({ context, input }) =>
    readSharedData(callOf(context), await readLink(context, "pro", input.linkId)),
  ),
  getDiary: pro.getDiary.handler(async ({ context, input }) =>
    readSharedDiary(callOf(context), await readLink(context, "pro", input.linkId), input.day),
  ),

  listTasks: pro.listTasks.handler(({ context, input }) => listTasks(callOf(context), input)),
  assignTask: pro.assignTask.handler(asCommand(assignTask)),
  updateTask: pro.updateTask.handler(asCommand(updateTask)),
  removeTask: pro.removeTask.handler(asCommand(removeTask)),

  listNotes: pro.listNotes.handler(async ({ context, input }) =>
    listNotes(context.db, await readLink(context, "pro", input.linkId), input.cursor),
  ),
  addNote: pro.addNote.handler(async ({ context, input }) => {
    await saveNote(context, input);
    return {};
  }),
  updateNote: pro.updateNote.handler(async ({ context, input }) => {
    await saveNote(context, input);
    return {};
  }),
  removeNote: pro.removeNote.handler(asCommand(removeNote)),

  getMealPlan: pro.getMealPlan.handler(async ({ context, input }) => ({
    plan: await findMealPlan(callOf(context), input.linkId),
  })),
  setMealPlan: pro.setMealPlan.handler(asCommand(setMealPlan)),

  listSlots: pro.listSlots.handler(async ({ context, input }) => ({
    slots: await listSlotsOfMonth(callOf(context), context.userId, input.month),
  })),
  addSlots: pro.addSlots.handler(({ context, input }) =>
    transact(context, (call) => addSlots(call, input)),
  ),
  updateSlot: pro.updateSlot.handler(asCommand(updateSlot)),
  removeSlot: pro.removeSlot.handler(asCommand(removeSlot)),
};
