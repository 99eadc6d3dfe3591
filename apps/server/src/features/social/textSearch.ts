import { plainLetters } from "@stomp/rules/textSearch";
import { sql, type Expression, type SqlBool } from "kysely";
import type { Condition } from "./conditions";

const ACCENTED_LETTERS = "áàâãäéèêëíïóôõöúüçñ";

/** The text holds every typed word, whatever their order, letter case or accents. */
export function holdsWords(text: Expression<string>, typed: string): Condition {
  const plainText = plainLettersIn(text, typed);
  const matches = plainLetters(typed)
    .split(/\s+/)
    .map((word) => sql`${plainText} like ${`%${word.replace(/[!%_]/g, "!$&")}%`} escape '!'`);
  return sql<SqlBool>`(${sql.join(matches, sql` and `)})`;
}

/** SQLite lowers only ASCII and neither engine drops accents, so the letters that matter are replaced one by one. */
function plainLettersIn(text: Expression<string>, typed: string): Expression<string> {
  const lowerCase = ACCENTED_LETTERS + typed.toLowerCase();
  const letters = [...new Set(lowerCase + lowerCase.toUpperCase())].filter(
    (letter) =>
      !/[A-Z]/.test(letter) &&
      plainLetters(letter) !== letter &&
      plainLetters(typed).includes(plainLetters(letter)),
  );
  return letters.reduce(
    (plain, letter) => sql<string>`replace(${plain}, ${letter}, ${plainLetters(letter)})`,
    sql<string>`lower(${text})`,
  );
}
