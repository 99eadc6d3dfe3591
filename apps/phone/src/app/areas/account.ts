import { reportPhoneLocale } from "../../features/account/phoneLocale";
import type { Area } from "./area";

export const account: Area = { start: reportPhoneLocale };
