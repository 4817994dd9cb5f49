import { writePlan, writeUsage } from '../../dev/emulatorAdmin.mjs';

/** The methods of a phone that inspect and change what the server does for the app in `page`. */
export function createServerControls(page) {
  async function getUid() {
    return (
      await page.waitForFunction(
        () => window.tolka.store.getState().session.account?.uid,
      )
    ).jsonValue();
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
      await writeUsage(await getUid(), counts);
      await page.waitForFunction(
        expected =>
          Object.entries(expected).every(
            ([name, count]) =>
              window.tolka.store.getState().session.quota[name] >= count,
          ),
        counts,
      );
    },
    async setPlan(plan) {
      await writePlan(await getUid(), plan);
      await page.waitForFunction(
        expected => window.tolka.store.getState().session.plan === expected,
        plan,
      );
    },
  };
}
