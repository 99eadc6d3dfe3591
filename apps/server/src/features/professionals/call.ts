export type { Call } from "../../call";
