import { ScreenLogger, startLog } from "../../features/support/appLog";
import { InboxMenuRow, InboxScreen, InboxTicketScreen } from "../../features/support/InboxScreen";
import { NewTicketSheet } from "../../features/support/NewTicketSheet";
import { supportAnsweredView } from "../../features/support/notifications";
import { SupportMenuRows, SupportScreen, TicketScreen } from "../../features/support/SupportScreen";
import type { Area } from "./area";

export const support: Area = {
  start: startLog,
  screens: {
    Support: SupportScreen,
    Ticket: TicketScreen,
    SupportInbox: InboxScreen,
    InboxTicket: InboxTicketScreen,
  },
  sheets: { NewTicket: NewTicketSheet },
  slots: { overlay: ScreenLogger, menuHelp: SupportMenuRows, menuWork: InboxMenuRow },
  notifications: [supportAnsweredView],
};
