import { findableWordsOf, wordsOf } from "@stomp/rules/textSearch";
import { expressionBuilder, type SelectQueryBuilder } from "kysely";
import type { Db, Tables } from "../../db/database";

/** No UTF-8 text holds this byte, so it sorts after every ending. */
const PAST_EVERY_LETTER = Buffer.of(0xff);

type Named = Pick<Tables["user"], "id" | "handle" | "displayName">;

export async function storeNameWords(db: Db, { id, handle, displayName }: Named): Promise<void> {
  const words = findableWordsOf(`${handle} ${displayName ?? ""}`);
  await db.deleteFrom("nameWord").where("userId", "=", id).execute();
  await db
    .insertInto("nameWord")
    .values(words.map((word) => ({ word: Buffer.from(word), userId: id })))
    .execute();
}

/**
 * One row for each athlete in whose name every typed word begins a word. They come in the order
 * of the index, which puts a whole word before the longer ones that it begins.
 */
export function selectNamesMatching(
  db: Db,
  typed: string,
): SelectQueryBuilder<Tables, "nameWord", object> {
  // The longest word is likely the rarest. Typed signs alone begin no word, so they find nobody.
  const [longest = typed, ...others] = wordsOf(typed).sort((a, b) => b.length - a.length);
  const { and, exists, not, selectFrom } = expressionBuilder<Tables, "nameWord">();
  const sameName = selectFrom("nameWord as other")
    .select("other.userId")
    .whereRef("other.userId", "=", "nameWord.userId");
  const earlierMatch = sameName
    .where(begins("other.word", longest))
    .whereRef("other.word", "<", "nameWord.word");
  return db
    .selectFrom("nameWord")
    .where(begins("nameWord.word", longest))
    .where(not(exists(earlierMatch)))
    .where(and(others.map((word) => exists(sameName.where(begins("other.word", word))))))
    .orderBy("nameWord.word")
    .orderBy("nameWord.userId");
}

function begins(column: "nameWord.word" | "other.word", beginning: string) {
  const row = expressionBuilder<Tables & { other: Tables["nameWord"] }, "nameWord" | "other">();
  const bytes = Buffer.from(beginning);
  return row.between(column, bytes, Buffer.concat([bytes, PAST_EVERY_LETTER]));
}
