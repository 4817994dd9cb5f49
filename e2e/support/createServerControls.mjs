import { writePlan, writeUsage } from '../../dev/emulatorAdmin.mjs';

const WRITE_TIMEOUT_MS = 4000;
const MAX_WRITE_ATTEMPTS = 10;

/** The methods of a phone that inspect and change what the server does for the app in `page`. */
export function createServerControls(page) {
  async function getUid() {
    return (
      await page.waitForFunction(
        () => window.tolka.store.getState().session.account?.uid,
      )
    ).jsonValue();
  }

  /** A write made while the app's listener is attaching can go undelivered, so it is repeated. */
  async function writeUntilObserved(write, isObserved, expected) {
    for (let attempt = 1; ; attempt++) {
      await write();
      try {
        await page.waitForFunction(isObserved, expected, {
          timeout: WRITE_TIMEOUT_MS,
        });
        return;
      } catch (error) {
        if (attempt === MAX_WRITE_ATTEMPTS) {
          throw error;
        }
      }
    }
  }

  return {
    getUid,
    setOnline: isOnline =>
      page.evaluate(
        value => window.tolka.services.network.setOnline(value),
        isOnline,
      ),
    /** See createPreviewApi for the values of `fault`. */
    setFault: (functionName, fault) =>
      page.evaluate(
        faults => void Object.assign(window.tolka.services.api.faults, faults),
        { [functionName]: fault },
      ),
    getRequests: functionName =>
      page.evaluate(
        name =>
          window.tolka.services.api.calls
            .filter(call => call.name === name)
            .map(call => call.request),
        functionName,
      ),
    async setUsage(counts) {
      const uid = await getUid();
      await writeUntilObserved(
        () => writeUsage(uid, counts),
        expected =>
          Object.entries(expected).every(
            ([name, count]) =>
              window.tolka.store.getState().session.quota[name] >= count,
          ),
        counts,
      );
    },
    async setPlan(plan) {
      const uid = await getUid();
      await writeUntilObserved(
        () => writePlan(uid, plan),
        expected => window.tolka.store.getState().session.plan === expected,
        plan,
      );
    },
  };
}
