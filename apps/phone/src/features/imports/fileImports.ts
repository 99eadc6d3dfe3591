import type { ImportResult } from "@stomp/contract/imports/schemas";
import { createStore } from "zustand";
import { UnreachableError } from "../../data/failure";
import { successOf } from "../../data/http";
import { oneAtATime } from "../../data/oneAtATime";
import { perSession, type Session } from "../../data/session";
import type { ChosenFile, FileUpload } from "../../device/imports";
import { refetchCells } from "../territory/useCells";

export type Outcome =
  | { kind: "sending"; fraction: number }
  | { kind: "read"; result: ImportResult }
  | { kind: "archive"; archiveId: string }
  | { kind: "failed"; error: unknown };
export type FileImport = { id: string; file: ChosenFile; outcome: Outcome };

/** The files chosen since the app was started, the latest first. They go on when their screen is left. */
export const fileImportsOf = perSession(() => createStore<FileImport[]>(() => []));
const turnOf = perSession(oneAtATime);

export function importFiles(session: Session, files: ChosenFile[]): void {
  const added = files.map((file): FileImport => ({
    id: session.device.newId(),
    file,
    outcome: { kind: "sending", fraction: 0 },
  }));
  fileImportsOf(session).setState((earlier) => [...added, ...earlier], true);
  for (const fileImport of added) void sendFile(session, fileImport);
}

export async function sendFile(session: Session, { id, file }: FileImport): Promise<void> {
  const show = (outcome: Outcome) =>
    fileImportsOf(session).setState(
      (all) => all.map((each) => (each.id === id ? { ...each, outcome } : each)),
      true,
    );
  const showProgress = (fraction: number) => show({ kind: "sending", fraction });

  showProgress(0);
  try {
    const reply = await turnOf(session)(() =>
      upload<ImportResult | { id: string }>(session, "/imports", file, showProgress),
    );
    if ("id" in reply) return show({ kind: "archive", archiveId: reply.id });
    await takeImported(session);
    show({ kind: "read", result: reply });
  } catch (error) {
    show({ kind: "failed", error });
  }
}

export function saveAsRoute(session: Session, file: ChosenFile): Promise<{ id: string }> {
  return upload(session, "/imports/routes", file, () => {});
}

/** Brings to this phone what the server has just imported. */
export async function takeImported(session: Session): Promise<void> {
  await session.sync.run();
  refetchCells(session);
}

async function upload<Reply>(
  session: Session,
  path: string,
  file: ChosenFile,
  onProgress: FileUpload["onProgress"],
): Promise<Reply> {
  // The system does the upload and cannot renew a token, so it gets a fresh one.
  const headers = { authorization: `Bearer ${await session.renewAccessToken()}` };
  const url = `${session.device.serverUrl}${path}?filename=${encodeURIComponent(file.name)}`;
  const response = await file.upload({ url, headers, onProgress }).catch((cause) => {
    throw new UnreachableError("The file was not sent.", { cause });
  });
  return (await successOf(response)).json();
}
