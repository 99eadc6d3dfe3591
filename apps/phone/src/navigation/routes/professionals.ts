import type { MealPlan } from "@stomp/contract/nutrition/schemas";
import type { CareNote, Professional, Slot, Task } from "@stomp/contract/professionals/schemas";
import type { Day } from "@stomp/rules/time";

type ByLink = { linkId: string };

type ClientRoutes = {
  Professionals: undefined;
  Directory: undefined;
  Professional: { id: string };
  AskProfessional: { professional: Professional };
  ProfessionalLink: ByLink;
  SharedPreview: ByLink;
  ShareEntries: ByLink;
  AssignedTask: { id: string };
  Appointment: { id: string };
  BookAppointment: ByLink & { insteadOfId?: string };
};

type ApplicationRoutes = {
  ProfessionalProfile: undefined;
  ApplyAsProfessional: { earlier?: Professional };
  EditPresentation: { professional: Professional };
  ProfessionalApplications: undefined;
  ReviewProfessional: { professional: Professional };
};

type PracticeRoutes = {
  Clients: undefined;
  ClientRequests: undefined;
  InviteClient: undefined;
  Client: ByLink;
  ClientTask: { linkId?: string; task?: Task };
  CareNote: ByLink & { note?: CareNote };
  ClientMealPlan: ByLink & { plan: MealPlan | null };
  MealPlanTemplates: undefined;
  MealPlanTemplate: { id?: string; plan: MealPlan | null };
  /** Opens on the day of `atMs`, or else today. */
  Agenda: { atMs: number } | undefined;
  AgendaSlot: { day?: Day; linkId?: string; slot?: Slot };
};

export type ProfessionalsRoutes = ClientRoutes & ApplicationRoutes & PracticeRoutes;
