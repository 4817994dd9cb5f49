import { ErrorReason } from '@tolka/common';
import { z } from 'zod';

import { ServiceError } from '../../callable/ServiceError.js';
import { getWeightedLength } from '../../translation/detection/scripts.js';
import { parseJson } from '../../utils/parseJson.js';
import { InvalidOutputError } from '../engineErrors.js';
import { requestEngineJson } from '../requestEngineServer.js';

const BASE_TOKEN_COUNT = 256;
// Enough for the scripts that tokenize worst, such as Tamil.
const TOKENS_PER_CHARACTER = 1.5;
const CODE_FENCE = /^\s*```(?:json)?|```\s*$/g;

const completionSchema = z.object({
  choices: z
    .array(
      z.object({
        finish_reason: z.string().nullish(),
        message: z.object({
          content: z.string().nullish(),
          refusal: z.string().nullish(),
        }),
      }),
    )
    .min(1),
});

export function estimateMaxTokens(text) {
  return Math.ceil(
    BASE_TOKEN_COUNT + getWeightedLength(text) * TOKENS_PER_CHARACTER,
  );
}

/**
 * Asks a Chat Completions server for `outputCount` strings. `systemPrompt` is constant, so that the
 * server can cache it. The user's text is only ever a JSON value in `input`.
 */
export async function requestCompletion(server, request, signal) {
  const { systemPrompt, input, outputCount, maxTokens, temperature } = request;
  const outputSchema = z.object({
    isRefused: z.boolean(),
    outputs: z.array(z.string()).length(outputCount),
  });
  const body = {
    model: server.model,
    messages: [
      { role: 'system', content: systemPrompt },
      { role: 'user', content: JSON.stringify(input) },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: {
        name: 'outputs',
        strict: true,
        schema: z.toJSONSchema(outputSchema),
      },
    },
    reasoning_effort: 'none',
    max_tokens: maxTokens,
    temperature,
  };
  const { choices } = await requestEngineJson(
    server,
    { path: 'chat/completions', body, schema: completionSchema },
    signal,
  );
  const [{ finish_reason: finishReason, message }] = choices;
  const content = message.content?.replace(CODE_FENCE, '');
  if (
    message.refusal ||
    finishReason === 'content_filter' ||
    parseJson(z.object({ isRefused: z.literal(true) }), content)
  ) {
    throw new ServiceError(ErrorReason.REFUSED, 'the language model refused');
  }
  if (finishReason !== 'stop') {
    throw new InvalidOutputError(`finish_reason is ${finishReason}, not stop`);
  }
  const output = parseJson(outputSchema, content);
  if (!output) {
    throw new InvalidOutputError('the completion does not match the schema');
  }
  return output.outputs;
}
