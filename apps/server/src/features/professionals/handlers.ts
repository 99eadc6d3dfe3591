import { asCommand, callOf } from "../../call";
import { signedIn } from "../../http/procedures";
import { withRole } from "../account/withRole";
import { apply, decide, findOwnApplication, listWaiting } from "./applications";
import { clientHandlers } from "./clientHandlers";
import { readListedProfessional, searchDirectory } from "./directory";
import { proHandlers } from "./proHandlers";

const { applications, directory } = signedIn.professionals;
const organiser = withRole("organiser").professionals.applications;

export const professionalsHandlers = {
  directory: {
    search: directory.search.handler(({ context, input }) =>
      searchDirectory(callOf(context), input),
    ),
    get: directory.get.handler(({ context, input }) =>
      readListedProfessional(callOf(context), input.id),
    ),
  },
  applications: {
    getOwn: applications.getOwn.handler(async ({ context }) => ({
      application: await findOwnApplication(callOf(context)),
    })),
    apply: applications.apply.handler(asCommand(apply)),
    listWaiting: organiser.listWaiting.handler(({ context, input }) =>
      listWaiting(callOf(context), input.cursor),
    ),
    decide: organiser.decide.handler(asCommand(decide)),
  },
  client: clientHandlers,
  pro: proHandlers,
};
