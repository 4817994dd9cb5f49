import { startLoopbackServer } from './startLoopbackServer.js';

/** A script step that never answers. */
export const STALL = new Promise(() => {});

export function createCompletion(message, finishReason = 'stop') {
  return Response.json({
    choices: [{ message, finish_reason: finishReason }],
  });
}

/**
 * Simulates a Chat Completions server. Request N gets `script[N]`, or the last step once the script
 * ends. A step is an array of outputs, a Response, STALL, or a function from the input to one.
 */
export async function startChatServer(...script) {
  const bodies = [];
  const inputs = [];
  const { url, requests, stop } = await startLoopbackServer(
    async ({ body }, index) => {
      bodies.push(JSON.parse(body));
      inputs.push(JSON.parse(bodies.at(-1).messages.at(-1).content));
      const step = script[index] ?? script.at(-1);
      const answer = await (typeof step === 'function'
        ? step(inputs.at(-1))
        : step);
      return Array.isArray(answer)
        ? createCompletion({
            content: JSON.stringify({ isRefused: false, outputs: answer }),
          })
        : answer.clone();
    },
  );
  return { url, model: 'test-model', requests, bodies, inputs, stop };
}
