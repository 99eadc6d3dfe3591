import { randomInt } from "node:crypto";

/** Without the characters that are mistaken for each other. */
const ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789";

/** A random code for people to read out, write down or type. */
export function newReadableCode(length: number): string {
  return Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");
}

/** Letter case, spaces and hyphens make no difference. */
export function codeOfTyped(typed: string): string {
  return typed.replace(/[\s-]/g, "").toUpperCase();
}
