import { approaching, change, optedIn } from "../social/procedures";
import { attendEvent, cancelOwnEvent, leaveEvent, saveEvent } from "./changeEvents";
import { listAttendees, listEvents, readEvent } from "./readEvents";

const { events } = optedIn.social;

export const eventHandlers = {
  list: events.list.handler(({ input, context: { db, userId, clock } }) =>
    listEvents(db, { userId, nowMs: clock.nowMs() }, input),
  ),
  get: events.get.handler(({ input, context: { db, userId, clock } }) =>
    readEvent(db, { userId, nowMs: clock.nowMs() }, input.id),
  ),
  listAttendees: events.listAttendees.handler(({ input, context: { db, userId } }) =>
    listAttendees(db, userId, input),
  ),
  save: approaching.social.events.save.handler(change(saveEvent)),
  cancel: events.cancel.handler(change(cancelOwnEvent)),
  attend: events.attend.handler(change(attendEvent)),
  leave: events.leave.handler(change(leaveEvent)),
};
