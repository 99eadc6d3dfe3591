import * as z from "zod";
import { readOptionalVariables, type Environment } from "../../settings";
import { createAnthropicModel } from "./anthropicModel";
import type { LanguageModel } from "./languageModel";

export type PlansServices = { languageModel: LanguageModel | null };

export function createPlansServices(environment: Environment): PlansServices {
  // Names of our own, so that a key set for some other program switches nothing on.
  const values = readOptionalVariables(environment, {
    INSIGHTS_API_KEY: z.string(),
    INSIGHTS_MODEL: z.string(),
    INSIGHTS_API_URL: z.url().default("https://api.anthropic.com"),
  });
  return {
    languageModel:
      values &&
      createAnthropicModel({
        apiKey: values.INSIGHTS_API_KEY,
        model: values.INSIGHTS_MODEL,
        baseUrl: values.INSIGHTS_API_URL,
      }),
  };
}
