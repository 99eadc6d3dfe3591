import type { AuthServices } from "@stomp/server/services/auth/authServices";
import type { CreateStandIns } from "./standIn";

export const createAuthStandIns: CreateStandIns<AuthServices> = () => ({});
