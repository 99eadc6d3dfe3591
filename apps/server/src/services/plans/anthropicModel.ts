import Anthropic from "@anthropic-ai/sdk";
import { zodOutputFormat } from "@anthropic-ai/sdk/helpers/zod";
import { aiCards } from "@stomp/contract/plans/aiInsights";
import * as z from "zod";
import type { LanguageModel } from "./languageModel";

/** The SDK would wait ten minutes, and an athlete is looking at the screen. */
const TIMEOUT_MS = 25_000;
/** Newer models think before they answer without being asked to, and that counts here as well. */
const MAX_OUTPUT_TOKENS = 8000;

const INSTRUCTIONS = `You write insight cards for a running app.
The message holds a runner's weekly totals, oldest first, in metres and seconds, and their next race if any.
trainingLoad is Banister's training impulse over all sports.
Write one to three cards, each with a title of at most 60 characters and a body of at most two sentences.
Write in the given language (pt is Brazilian Portuguese) and give distances in the given unit.
Say only what the totals show, and set restsOn to the total that a card is about.
Give no medical advice and no diagnosis, and do not prescribe workouts: the runner has a plan.`;

export function createAnthropicModel({
  apiKey,
  model,
  baseUrl,
}: {
  apiKey: string;
  model: string;
  baseUrl: string;
}): LanguageModel {
  // Left out, the token would be taken from the process's environment and sent along.
  const client = new Anthropic({
    apiKey,
    authToken: null,
    baseURL: baseUrl,
    timeout: TIMEOUT_MS,
    maxRetries: 0,
  });
  return {
    async writeInsights(brief) {
      const message = await client.messages.parse({
        model,
        max_tokens: MAX_OUTPUT_TOKENS,
        system: INSTRUCTIONS,
        messages: [{ role: "user", content: JSON.stringify(brief) }],
        output_config: { format: zodOutputFormat(z.object({ cards: aiCards })) },
      });
      if (!message.parsed_output)
        throw new Error(`The model wrote nothing: ${message.stop_reason}`);
      return message.parsed_output.cards;
    },
  };
}
