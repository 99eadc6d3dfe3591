import { oc } from "@orpc/contract";
import { CATEGORIES, ENTRY_KINDS } from "@stomp/rules/professionals/sharing";
import * as z from "zod";
import { profileDetails } from "../account/schemas";
import { byId, day, done, id, pageOf, pageQuery } from "../common";
import { mealPlan } from "../nutrition/schemas";
import {
  application,
  byLink,
  careNote,
  categories,
  client,
  directoryFilter,
  linkRequest,
  listedClient,
  newSlots,
  newTask,
  noteDetails,
  ownLink,
  presentation,
  boundedDay,
  professional,
  slot,
  task,
  taskDetails,
} from "./schemas";
import { entryConsent, journalEntry, sharedData, sharedDiary } from "./sharedData";

const linkPage = byLink.extend(pageQuery.shape);
const inLink = byLink.extend({ id });

export const invitation = profileDetails.pick({ handle: true });

/** Both sides of a link have these, so the client sees exactly what the professional does. */
function viewsUnder(link: `/${string}/{linkId}`) {
  return {
    getShared: oc
      .route({ method: "GET", path: `${link}/shared` })
      .input(byLink)
      .output(sharedData),
    getDiary: oc
      .route({ method: "GET", path: `${link}/diary/{day}` })
      .input(byLink.extend({ day }))
      .output(sharedDiary),
    listNotes: oc
      .route({ method: "GET", path: `${link}/notes` })
      .input(linkPage)
      .output(pageOf(careNote)),
  };
}

const directory = {
  search: oc
    .route({ method: "GET", path: "/professionals" })
    .input(directoryFilter.extend(pageQuery.shape))
    .output(pageOf(professional)),
  get: oc
    .route({ method: "GET", path: "/professionals/{id}" })
    .input(byId)
    .output(professional.extend({ linkId: id.nullable() })),
};

const applications = {
  getOwn: oc.route({ method: "GET", path: "/professional-application" }).output(
    z.object({
      application: professional
        .extend({ state: z.enum(["waiting", "approved", "declined"]) })
        .nullable(),
    }),
  ),
  apply: oc
    .route({ method: "POST", path: "/professional-application" })
    .input(application)
    .output(done),
  listWaiting: oc
    .route({ method: "GET", path: "/organiser/professionals" })
    .input(pageQuery)
    .output(pageOf(professional)),
  decide: oc
    .route({ method: "POST", path: "/organiser/professionals/{id}/decision" })
    .input(byId.extend({ isApproved: z.boolean() }))
    .output(done),
};

const asClient = {
  ...viewsUnder("/links/{linkId}"),
  listLinks: oc.route({ method: "GET", path: "/links" }).input(pageQuery).output(pageOf(ownLink)),
  getLink: oc.route({ method: "GET", path: "/links/{linkId}" }).input(byLink).output(ownLink),
  ask: oc
    .route({ method: "POST", path: "/links" })
    .input(z.object({ proId: id, shared: categories }))
    .output(byLink),
  approve: oc
    .route({ method: "POST", path: "/links/{linkId}/approval" })
    .input(byLink.extend({ shared: categories }))
    .output(done),
  /** Declines, withdraws or ends it, according to how it stands. */
  closeLink: oc.route({ method: "DELETE", path: "/links/{linkId}" }).input(byLink).output(done),

  // Consents are under /me, where a suspended athlete can still withdraw them.
  shareCategory: oc
    .route({ method: "PUT", path: "/me/sharing/{linkId}/categories/{category}" })
    .input(byLink.extend({ category: z.enum(CATEGORIES), isShared: z.boolean() }))
    .output(done),
  shareEntry: oc
    .route({ method: "PUT", path: "/me/sharing/{linkId}/entries/{kind}" })
    .input(byLink.extend(entryConsent.shape))
    .output(done),
  listEntries: oc
    .route({ method: "GET", path: "/me/sharing/{linkId}/entries/{kind}" })
    .input(byLink.extend({ kind: z.enum(ENTRY_KINDS), cursor: day.optional() }))
    .output(pageOf(entryConsent.extend({ entry: journalEntry }))),

  listOpenSlots: oc
    .route({ method: "GET", path: "/links/{linkId}/open-slots" })
    .input(byLink.extend({ month: boundedDay }))
    .output(z.object({ slots: z.array(slot) })),
  /** With `insteadOfId` it moves that appointment. */
  book: oc
    .route({ method: "PUT", path: "/links/{linkId}/appointments/{id}" })
    .input(inLink.extend({ insteadOfId: id.optional() }))
    .output(done),
  cancelAppointment: oc
    .route({ method: "DELETE", path: "/links/{linkId}/appointments/{id}" })
    .input(inLink)
    .output(done),
};

const asPro = {
  ...viewsUnder("/pro/clients/{linkId}"),
  updateProfile: oc.route({ method: "PUT", path: "/pro/profile" }).input(presentation).output(done),

  listRequests: oc
    .route({ method: "GET", path: "/pro/requests" })
    .input(pageQuery)
    .output(pageOf(linkRequest)),
  invite: oc.route({ method: "POST", path: "/pro/requests" }).input(invitation).output(byLink),
  accept: oc
    .route({ method: "POST", path: "/pro/requests/{linkId}/acceptance" })
    .input(byLink)
    .output(done),
  closeLink: oc.route({ method: "DELETE", path: "/pro/links/{linkId}" }).input(byLink).output(done),

  /** All of them, those who need attention first. `waitingCount` is of requests to answer. */
  listClients: oc
    .route({ method: "GET", path: "/pro/clients" })
    .output(z.object({ clients: z.array(listedClient), waitingCount: z.int() })),
  getClient: oc
    .route({ method: "GET", path: "/pro/clients/{linkId}" })
    .input(byLink)
    .output(client),

  listTasks: oc
    .route({ method: "GET", path: "/pro/clients/{linkId}/tasks" })
    .input(linkPage)
    .output(pageOf(task)),
  assignTask: oc.route({ method: "POST", path: "/pro/tasks" }).input(newTask).output(done),
  updateTask: oc
    .route({ method: "PUT", path: "/pro/clients/{linkId}/tasks/{id}" })
    .input(inLink.extend(taskDetails.shape))
    .output(done),
  removeTask: oc
    .route({ method: "DELETE", path: "/pro/clients/{linkId}/tasks/{id}" })
    .input(inLink)
    .output(done),

  addNote: oc
    .route({ method: "POST", path: "/pro/clients/{linkId}/notes" })
    .input(byLink.extend(noteDetails.shape))
    .output(done),
  updateNote: oc
    .route({ method: "PUT", path: "/pro/clients/{linkId}/notes/{id}" })
    .input(inLink.extend(noteDetails.shape))
    .output(done),
  removeNote: oc
    .route({ method: "DELETE", path: "/pro/clients/{linkId}/notes/{id}" })
    .input(inLink)
    .output(done),

  getMealPlan: oc
    .route({ method: "GET", path: "/pro/clients/{linkId}/meal-plan" })
    .input(byLink)
    .output(z.object({ plan: mealPlan.nullable() })),
  /** Null takes the plan back. */
  setMealPlan: oc
    .route({ method: "PUT", path: "/pro/clients/{linkId}/meal-plan" })
    .input(byLink.extend({ plan: mealPlan.nullable() }))
    .output(done),

  /** The slots of the month that the day is in, by the caller's time zone. */
  listSlots: oc
    .route({ method: "GET", path: "/pro/slots" })
    .input(z.object({ month: boundedDay }))
    .output(z.object({ slots: z.array(slot) })),
  addSlots: oc
    .route({ method: "POST", path: "/pro/slots" })
    .input(newSlots)
    .output(z.object({ ids: z.array(id) })),
  /** Moves a slot, or assigns an open one. */
  updateSlot: oc.route({ method: "PUT", path: "/pro/slots/{id}" }).input(slot).output(done),
  removeSlot: oc.route({ method: "DELETE", path: "/pro/slots/{id}" }).input(byId).output(done),
};

export const professionalsEndpoints = { directory, applications, client: asClient, pro: asPro };
