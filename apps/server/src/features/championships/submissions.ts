import { createHash, randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import type { ProofCode } from "@stomp/contract/championships/schemas";
import { isCompeting, takesResults } from "@stomp/rules/championships/championship";
import { PROOF_CODE_LIFE_MS } from "@stomp/rules/championships/weightLoss";
import { HOUR_MS } from "@stomp/rules/time";
import type { CallerContext } from "../../context";
import { toFlag } from "../../db/columns";
import type { Db, Tables } from "../../db/database";
import { inTransaction } from "../../db/transaction";
import { ApiError } from "../../http/errors";
import { readVisibleImage, requireOwnMedia } from "../media/access";
import { imagePath } from "../media/files";
import { newReadableCode } from "../../readableCode";
import { notInThisState } from "./championships";
import { checkEntry } from "./checks";
import { readOwnParticipation, updateEntry, type Participation } from "./entries";
import { updateScore } from "./scoring";

const PROOF_CODE_LENGTH = 4;
/** A weigh-in this soon after another corrects it. */
const CORRECTION_MS = 12 * HOUR_MS;

type Result = { id: string; photoId: string | null };
type Proof = Pick<Tables["submission"], "photoId" | "photoDigest" | "kg" | "code">;

/** Replaces any earlier result of the entry. */
export async function submitResult(context: CallerContext, { id, photoId }: Result): Promise<void> {
  const photoDigest = await digestOwnPhoto(context, photoId);
  await inTransaction(context.db, async (db) => {
    const participation = await readSubmitting({ ...context, db }, id, "result");
    await db.deleteFrom("submission").where("entryId", "=", participation.entry.id).execute();
    await addSubmission({ ...context, db }, participation, {
      photoId,
      photoDigest,
      kg: null,
      code: null,
    });
  });
}

export async function issueProofCode(
  context: CallerContext,
  { id }: { id: string },
): Promise<ProofCode> {
  const { entry } = await readSubmitting(context, id, "weighIn");
  const code = newReadableCode(PROOF_CODE_LENGTH);
  const expiresAtMs = context.clock.nowMs() + PROOF_CODE_LIFE_MS;
  await updateEntry(context.db, entry.id, { proofCode: code, proofCodeExpiresAtMs: expiresAtMs });
  return { code, expiresAtMs };
}

export async function weighIn(
  context: CallerContext,
  { id, ...proof }: Result & { kg: number; code: string },
): Promise<void> {
  const photoDigest = await digestOwnPhoto(context, proof.photoId);
  const nowMs = context.clock.nowMs();
  await inTransaction(context.db, async (db) => {
    const participation = await readSubmitting({ ...context, db }, id, "weighIn");
    const { entry } = participation;
    if (proof.code !== entry.proofCode || nowMs >= entry.proofCodeExpiresAtMs) {
      throw new ApiError(409, "STALE_PROOF_CODE", "The photo must show a fresh code.");
    }
    await updateEntry(db, entry.id, { proofCode: null });
    await db
      .deleteFrom("submission")
      .where("entryId", "=", entry.id)
      .where("atMs", ">", nowMs - CORRECTION_MS)
      .execute();
    await addSubmission({ ...context, db }, participation, { ...proof, photoDigest });
    await updateScore(db, participation);
  });
}

async function readSubmitting(
  context: CallerContext,
  id: string,
  form: "result" | "weighIn",
): Promise<Participation> {
  const { championship, entry } = await readOwnParticipation(context, id);
  const takenForm = championship.kind === "weightLoss" ? "weighIn" : "result";
  if (form !== takenForm)
    throw new ApiError(
      422,
      "WRONG_PROOF",
      "Weight loss takes weigh-ins, and the other kinds take results.",
    );
  if (!isCompeting(entry.state))
    throw new ApiError(409, "NOT_COMPETING", `The entry is ${entry.state}.`);
  if (!takesResults(championship, context.clock.nowMs())) throw notInThisState(championship);
  return { championship, entry };
}

async function addSubmission(
  context: CallerContext,
  participation: Participation,
  proof: Proof,
): Promise<void> {
  const { db, clock } = context;
  const isPhotoReused = toFlag(await wasSubmittedBefore(db, proof.photoDigest));
  await db
    .insertInto("submission")
    .values({
      ...proof,
      id: randomUUID(),
      entryId: participation.entry.id,
      atMs: clock.nowMs(),
      isPhotoReused,
    })
    .execute();
  await checkEntry(context, participation);
}

async function wasSubmittedBefore(db: Db, photoDigest: string | null): Promise<boolean> {
  if (!photoDigest) return false;
  const earlier = await db
    .selectFrom("submission")
    .select("id")
    .where("photoDigest", "=", photoDigest)
    .limit(1)
    .executeTakeFirst();
  return earlier !== undefined;
}

/** Stored images have lost their metadata, so the same picture has the same bytes whoever uploads it. */
async function digestOwnPhoto(
  context: CallerContext,
  mediaId: string | null,
): Promise<string | null> {
  if (!mediaId) return null;
  await requireOwnMedia(context.db, context.userId, [mediaId]);
  const image = await readVisibleImage(context, { mediaId, viewerId: context.userId });
  const bytes = await readFile(imagePath(context.settings, image, "full"));
  return createHash("sha256").update(bytes).digest("base64url");
}
