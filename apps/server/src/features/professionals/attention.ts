import type { RecordBody, RecordKind } from "@stomp/contract/records";
import { lastDays } from "@stomp/rules/calendar";
import { groupBy } from "@stomp/rules/lists";
import { ATTENTION_DAYS, isQuiet, type Attention } from "@stomp/rules/professionals/attention";
import type { Category } from "@stomp/rules/professionals/sharing";
import { DAY_MS, dayInZone } from "@stomp/rules/time";
import type { Call } from "../../call";
import { readLocale } from "../../records/preferences";
import { countOverdueTasks } from "./tasks";

const RECORD_KINDS: Record<Category, RecordKind> = {
  activities: "activity",
  weight: "weight",
  food: "meal",
  steps: "steps",
};

/** For all of a professional's clients at once. Each sign comes only from what its client shares. */
export async function readAttention(
  call: Call,
): Promise<(linkId: string, shared: Category[]) => Attention> {
  const overdueCounts = await countOverdueTasks(call);
  const inPain = await findLinksInPain(call);
  const loggedByLink = groupBy(await listRecentKinds(call), ({ linkId }) => linkId);
  return (linkId, shared) => {
    const kinds = loggedByLink.get(linkId)?.map(({ kind }) => kind) ?? [];
    const logged = shared.filter((category) => kinds.includes(RECORD_KINDS[category]));
    return {
      hasPain: shared.includes("activities") && inPain.has(linkId),
      overdueTaskCount: overdueCounts.get(linkId) ?? 0,
      isQuiet: isQuiet(shared, logged),
    };
  };
}

async function findLinksInPain(call: Call): Promise<Set<string>> {
  const marks = await selectClientRecords(call)
    .select("body")
    .where("kind", "=", "planMark")
    .where("updatedAtMs", ">", call.nowMs - ATTENTION_DAYS * DAY_MS)
    .execute();
  const painful = marks.filter(({ body }) => {
    const mark: RecordBody<"planMark"> | null = JSON.parse(body ?? "null");
    return mark?.status === "pain";
  });
  return new Set(painful.map(({ linkId }) => linkId));
}

async function listRecentKinds(call: Call): Promise<{ linkId: string; kind: string }[]> {
  const { timeZone } = await readLocale(call.db, call.userId);
  const { from } = lastDays(ATTENTION_DAYS, dayInZone(call.nowMs, timeZone));
  return selectClientRecords(call)
    .select("kind")
    .distinct()
    .where("kind", "in", Object.values(RECORD_KINDS))
    .where("day", ">=", from)
    .execute();
}

function selectClientRecords({ db, userId }: Call) {
  return db
    .selectFrom("proLink")
    .innerJoin("record", "record.userId", "proLink.clientId")
    .select("proLink.id as linkId")
    .where("proId", "=", userId)
    .where("state", "=", "active");
}
