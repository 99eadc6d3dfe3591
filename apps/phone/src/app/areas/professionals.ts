import {
  ApplicationSheet,
  PresentationSheet,
} from "../../features/professionals/applications/ApplicationSheets";
import { OwnProfileScreen } from "../../features/professionals/applications/OwnProfileScreen";
import {
  ApplicationsScreen,
  ReviewSheet,
} from "../../features/professionals/applications/ReviewScreens";
import { AppointmentSheet } from "../../features/professionals/client/AppointmentSheet";
import { AskSheet } from "../../features/professionals/client/AskSheet";
import { AssignedTaskSheet } from "../../features/professionals/client/AssignedTaskSheet";
import { assignmentsAgenda } from "../../features/professionals/client/assignments";
import { BookingSheet } from "../../features/professionals/client/BookingSheet";
import { DirectoryScreen } from "../../features/professionals/client/DirectoryScreen";
import { LinkScreen } from "../../features/professionals/client/LinkScreen";
import { PreviewScreen } from "../../features/professionals/client/PreviewScreen";
import { ProfessionalScreen } from "../../features/professionals/client/ProfessionalScreen";
import { ProfessionalsScreen } from "../../features/professionals/client/ProfessionalsScreen";
import { ShareEntriesScreen } from "../../features/professionals/client/ShareEntriesScreen";
import {
  PrivacyCard,
  ProfessionalsMenuRow,
  WorkMenuRows,
} from "../../features/professionals/MenuRows";
import { professionalsNotifications } from "../../features/professionals/notifications";
import { AgendaScreen } from "../../features/professionals/practice/AgendaScreen";
import { ClientScreen } from "../../features/professionals/practice/ClientScreen";
import { ClientsScreen } from "../../features/professionals/practice/ClientsScreen";
import { InviteSheet } from "../../features/professionals/practice/InviteSheet";
import {
  ClientMealPlanSheet,
  TemplateSheet,
} from "../../features/professionals/practice/MealPlanSheets";
import { NoteSheet } from "../../features/professionals/practice/NoteSheet";
import { RequestsScreen } from "../../features/professionals/practice/RequestsScreen";
import { SlotSheet } from "../../features/professionals/practice/SlotSheet";
import { TaskSheet } from "../../features/professionals/practice/TaskSheet";
import { TemplatesScreen } from "../../features/professionals/practice/TemplatesScreen";
import { addAgendaSource } from "../../features/schedule/agenda";
import type { Area } from "./area";

export const professionals: Area = {
  start: (session) => addAgendaSource(session, assignmentsAgenda),
  screens: {
    Professionals: ProfessionalsScreen,
    Directory: DirectoryScreen,
    Professional: ProfessionalScreen,
    ProfessionalLink: LinkScreen,
    SharedPreview: PreviewScreen,
    ShareEntries: ShareEntriesScreen,
    ProfessionalProfile: OwnProfileScreen,
    ProfessionalApplications: ApplicationsScreen,
    Clients: ClientsScreen,
    ClientRequests: RequestsScreen,
    Client: ClientScreen,
    MealPlanTemplates: TemplatesScreen,
    Agenda: AgendaScreen,
  },
  sheets: {
    AskProfessional: AskSheet,
    AssignedTask: AssignedTaskSheet,
    Appointment: AppointmentSheet,
    BookAppointment: BookingSheet,
    ApplyAsProfessional: ApplicationSheet,
    EditPresentation: PresentationSheet,
    ReviewProfessional: ReviewSheet,
    InviteClient: InviteSheet,
    ClientTask: TaskSheet,
    CareNote: NoteSheet,
    ClientMealPlan: ClientMealPlanSheet,
    MealPlanTemplate: TemplateSheet,
    AgendaSlot: SlotSheet,
  },
  slots: { menuTraining: ProfessionalsMenuRow, menuWork: WorkMenuRows, privacy: PrivacyCard },
  notifications: professionalsNotifications,
};
