import { asCommand, callOf } from "../../call";
import { approaching, optedIn } from "../social/procedures";
import { attendEvent, cancelOwnEvent, leaveEvent, saveEvent } from "./changeEvents";
import { listAttendees, listEvents, readEvent } from "./readEvents";

const { events } = optedIn.social;

export const eventHandlers = {
  list: events.list.handler(({ input, context }) => listEvents(callOf(context), input)),
  get: events.get.handler(({ input, context }) => readEvent(callOf(context), input.id)),
  listAttendees: events.listAttendees.handler(({ input, context: { db, userId } }) =>
    listAttendees(db, userId, input),
  ),
  save: approaching.social.events.save.handler(asCommand(saveEvent)),
  cancel: events.cancel.handler(asCommand(cancelOwnEvent)),
  attend: events.attend.handler(asCommand(attendEvent)),
  leave: events.leave.handler(asCommand(leaveEvent)),
};
