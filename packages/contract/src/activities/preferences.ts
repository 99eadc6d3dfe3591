import { id } from "../common";
import { definePreference } from "../sync/preference";

/** The pair that new runs are counted on. */
export const defaultShoePreference = definePreference("defaultShoe", id.nullable(), null);
