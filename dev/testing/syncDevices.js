import {
  selectAllTurns,
  selectConversationSessions,
  selectGlossaryEntries,
  selectTranslations,
} from '../../src/store/records';
import { ACCOUNT, startDevice } from './createDevice';
import { syncRecords } from '../../src/store/sync/syncRecords';

export function connectDevice(server, options) {
  return startDevice({
    account: ACCOUNT,
    api: { sync: server.connect() },
    ...options,
  });
}

/** Syncs the devices one after another, in the order given. */
export async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.dispatch(syncRecords());
  }
}

export function readRecords(device) {
  return {
    translations: device.select(selectTranslations),
    entries: device.select(selectGlossaryEntries),
    sessions: device.select(selectConversationSessions),
    turns: device.select(selectAllTurns),
  };
}
