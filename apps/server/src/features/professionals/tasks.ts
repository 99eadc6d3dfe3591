import { randomUUID } from "node:crypto";
import { taskAssigned } from "@stomp/contract/professionals/notifications";
import type { NewTask, Task, TaskDetails } from "@stomp/contract/professionals/schemas";
import { utcDay } from "@stomp/rules/time";
import type { Call } from "../../call";
import type { Db, Tables } from "../../db/database";
import { newestFirstPage, type Page } from "../../db/paging";
import { notFound } from "../../http/errors";
import { notify } from "../../notifications/notify";
import { publishRecord } from "../../records/records";
import { readLink, type ByLink, type InLink, type Link } from "./access";

export async function listTasks(
  call: Call,
  { linkId, cursor }: ByLink & { cursor?: string },
): Promise<Page<Task>> {
  await readLink(call, "pro", linkId);
  const tasks = selectTasksWithMarks(call.db)
    .selectAll("proTask")
    .select("mark.body as mark")
    .where("linkId", "=", linkId);
  const page = await newestFirstPage(tasks, { time: "dueAtMs", id: "proTask.id" }, cursor);
  return { ...page, items: page.items.map((task) => ({ ...task, isDone: task.mark !== null })) };
}

/** By link. */
export async function countOverdueTasks({ db, userId, nowMs }: Call): Promise<Map<string, number>> {
  const rows = await selectTasksWithMarks(db)
    .select(["linkId", db.fn.countAll<number>().as("count")])
    .where("proId", "=", userId)
    .where("dueAtMs", "<", nowMs)
    .where("mark.body", "is", null)
    .groupBy("linkId")
    .execute();
  return new Map(rows.map(({ linkId, count }) => [linkId, count]));
}

/** Each client gets a task of their own. */
export async function assignTask(call: Call, { linkIds, ...details }: NewTask): Promise<void> {
  const { db, nowMs } = call;
  for (const linkId of new Set(linkIds)) {
    const link = await readLink(call, "pro", linkId);
    const task = { id: randomUUID(), linkId, ...details };
    await db.insertInto("proTask").values(task).execute();
    await publishTask(db, link, task);
    await notify(db, taskAssigned, {
      userIds: [link.clientId],
      params: task,
      groupKey: linkId,
      nowMs,
    });
  }
}

export async function updateTask(call: Call, task: InLink & TaskDetails): Promise<void> {
  const { id, linkId, ...details } = task;
  const link = await readLinkOfTask(call, { id, linkId });
  await call.db.updateTable("proTask").set(details).where("id", "=", id).execute();
  await publishTask(call.db, link, task);
}

export async function removeTask(call: Call, task: InLink): Promise<void> {
  await deleteTask(call.db, await readLinkOfTask(call, task), task.id);
}

export async function removeTasksOf(db: Db, link: Link): Promise<void> {
  const tasks = await db.selectFrom("proTask").select("id").where("linkId", "=", link.id).execute();
  for (const { id } of tasks) await deleteTask(db, link, id);
}

async function readLinkOfTask(call: Call, { linkId, id }: InLink): Promise<Link> {
  const link = await readLink(call, "pro", linkId);
  await call.db
    .selectFrom("proTask")
    .select("id")
    .where("id", "=", id)
    .where("linkId", "=", linkId)
    .executeTakeFirstOrThrow(() => notFound("task"));
  return link;
}

function selectTasksWithMarks(db: Db) {
  return db
    .selectFrom("proTask")
    .innerJoin("proLink", "proLink.id", "proTask.linkId")
    .leftJoin("record as mark", (join) =>
      join
        .onRef("mark.userId", "=", "proLink.clientId")
        .on("mark.kind", "=", "taskMark")
        .onRef("mark.id", "=", "proTask.id"),
    );
}

function publishTask(
  db: Db,
  { clientId, professionalName }: Link,
  { id, ...task }: Tables["proTask"],
): Promise<void> {
  return publishRecord(db, {
    userId: clientId,
    kind: "assignedTask",
    id,
    day: utcDay(task.dueAtMs),
    body: { ...task, professionalName },
  });
}

async function deleteTask(db: Db, { clientId }: Link, id: string): Promise<void> {
  await db.deleteFrom("proTask").where("id", "=", id).execute();
  await publishRecord(db, { userId: clientId, kind: "assignedTask", id, body: null });
  await publishRecord(db, { userId: clientId, kind: "taskMark", id, body: null });
}
