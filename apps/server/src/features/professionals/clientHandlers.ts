import { asCommand, callOf, transact } from "../../call";
import { signedIn } from "../../http/procedures";
import { spendAllowance } from "../../http/rateLimit";
import { readLink } from "./access";
import { book, cancelAppointment, listOpenSlots } from "./appointments";
import { listNotes } from "./careFile";
import { listOwnEntries, shareCategory, shareEntry } from "./consents";
import { approveLink, askProfessional, closeLink, LINK_REQUESTS } from "./links";
import { listOwnLinks, readOwnLink } from "./ownLinks";
import { readSharedData, readSharedDiary } from "./sharedData";

const { client } = signedIn.professionals;

export const clientHandlers = {
  listLinks: client.listLinks.handler(({ context, input }) =>
    listOwnLinks(callOf(context), input.cursor),
  ),
  getLink: client.getLink.handler(({ context, input }) =>
    readOwnLink(callOf(context), input.linkId),
  ),
  ask: client.ask.handler(async ({ context, input }) => {
    await spendAllowance(context, LINK_REQUESTS, context.userId);
    return transact(context, (call) => askProfessional(call, input));
  }),
  approve: client.approve.handler(asCommand(approveLink)),
  closeLink: client.closeLink.handler(
    asCommand((call, { linkId }) => closeLink(call, "client", linkId)),
  ),

  shareCategory: client.shareCategory.handler(asCommand(shareCategory)),
  shareEntry: client.shareEntry.handler(asCommand(shareEntry)),
  listEntries: client.listEntries.handler(({ context, input }) =>
    listOwnEntries(callOf(context), input),
  ),

  getShared: client.getShared.handler(async ({ context, input }) =>
    readSharedData(callOf(context), await readLink(context, "client", input.linkId)),
  ),
  getDiary: client.getDiary.handler(async ({ context, input }) =>
    readSharedDiary(callOf(context), await readLink(context, "client", input.linkId), input.day),
  ),
  listNotes: client.listNotes.handler(async ({ context, input }) =>
    listNotes(context.db, await readLink(context, "client", input.linkId), input.cursor),
  ),

  listOpenSlots: client.listOpenSlots.handler(async ({ context, input }) => ({
    slots: await listOpenSlots(callOf(context), input),
  })),
  book: client.book.handler(asCommand(book)),
  cancelAppointment: client.cancelAppointment.handler(asCommand(cancelAppointment)),
};
