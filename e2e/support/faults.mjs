// Faults on the wire between the app's real Firebase client and the emulators.
import { SERVICE_TIMEOUT_MS } from '@tolka/common';

// Past the app's usual timeout, and short of Firebase Auth's own.
const STALL_MS = SERVICE_TIMEOUT_MS + 5000;

/**
 * Passes the next call of `functionName` to `handleRoute`, once `action` has caused it. Resolves
 * when `handleRoute` has finished.
 */
async function interceptCall(phone, functionName, action, handleRoute) {
  let reportResult;
  const result = new Promise(resolve => {
    reportResult = resolve;
  });
  await phone.page.route(
    `**/${functionName}`,
    route => reportResult(handleRoute(route)),
    { times: 1 },
  );
  await action();
  await result;
}

/** Starts the app again without letting it save anything first. */
async function killApp(phone) {
  await phone.page.reload();
  await phone.page.getByLabel('Text to translate').waitFor();
}

/** The server completes the call, and the connection drops before its response arrives. */
export function dropResponse(phone, functionName, action) {
  return interceptCall(phone, functionName, action, async route => {
    await route.fetch();
    await route.abort();
  });
}

/** The phone goes offline while the call is on its way to the server. */
export function goOfflineDuring(phone, functionName, action) {
  return interceptCall(phone, functionName, action, async route => {
    await phone.setOnline(false);
    await route.abort();
  });
}

/** The server completes the call, and its response never arrives. */
export function withholdResponse(phone, functionName, action) {
  return interceptCall(phone, functionName, action, route => route.fetch());
}

/** The server completes the call, and the app is killed before its response arrives. */
export async function killAfterRequest(phone, functionName, action) {
  await withholdResponse(phone, functionName, action);
  await killApp(phone);
}

/** The app is killed before the call reaches the server. */
export async function killBeforeRequest(phone, functionName, action) {
  await interceptCall(phone, functionName, action, () => {});
  await killApp(phone);
}

/** The request to a URL ending in `path` gets no answer, while `stallMs` pass on the phone. */
export async function stallRequest(phone, path, action, stallMs = STALL_MS) {
  await phone.page.clock.install();
  await interceptCall(phone, path, action, () => {});
  await phone.page.clock.fastForward(stallMs);
}

/** The server refuses the call as it does one with an expired ID token. */
export function expireToken(phone, functionName, action) {
  return interceptCall(phone, functionName, action, async route => {
    const { authorization, ...headers } = route.request().headers();
    await route.fulfill({ response: await route.fetch({ headers }) });
  });
}

/** Returns the result of the selector `selectorName` of src/store/records. */
export function selectRecords(phone, selectorName) {
  return phone.page.evaluate(
    name => window.tolka.records[name](window.tolka.store.getState()),
    selectorName,
  );
}

/** Returns today's counts as the server has them. */
export function readUsage(phone) {
  return phone.page.evaluate(async () => {
    const { services, store } = window.tolka;
    const { installationId } = store.getState().session;
    const { quota } = await services.api.callFunction('getCapabilities', {
      installationId,
    });
    return quota;
  });
}
