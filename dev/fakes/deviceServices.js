import { createObservable } from './createObservable';

function createFakeNetwork(isOnline) {
  const state = createObservable(isOnline);
  return {
    subscribe: listener => state.watch(listener),
    isOnline: state.get,
    setOnline: state.set,
  };
}

function createFakeAppState() {
  const state = createObservable(true);
  return {
    subscribe: state.subscribe,
    isActive: state.get,
    setActive: state.set,
  };
}

function createFakeBackButton() {
  let handlers = [];
  return {
    subscribe(handler) {
      handlers.push(handler);
      return () => {
        handlers = handlers.filter(other => other !== handler);
      };
    },
    press: () => handlers.at(-1)?.(),
  };
}

function createFakeClipboard() {
  const text = createObservable('');
  return { getText: async () => text.get(), setText: text.set };
}

/** `statuses` holds each permission's status; a request for a requestable one gets `promptAnswer`. */
function createFakePermissions(statuses) {
  const permissions = {
    statuses: {
      camera: 'granted',
      microphone: 'granted',
      speechRecognition: 'granted',
      ...statuses,
    },
    promptAnswer: 'granted',
    openedSettingsCount: 0,
    check: async name => permissions.statuses[name],
    async request(name) {
      if (permissions.statuses[name] === 'requestable') {
        permissions.statuses[name] = permissions.promptAnswer;
      }
      return permissions.statuses[name];
    },
    async openSettings() {
      permissions.openedSettingsCount += 1;
    },
  };
  return permissions;
}

/** The picker returns `nextFile` (`{name, text}`), or is cancelled while that is null. */
function createFakeDocuments() {
  const documents = {
    nextFile: null,
    sharedFiles: [],
    async pickTextFile() {
      const file = documents.nextFile;
      return (
        file && {
          name: file.name,
          size: file.text.length,
          readText: async () => file.text,
        }
      );
    },
    async deleteSharedFiles() {
      documents.sharedFiles = [];
    },
    async shareTextFile(file) {
      documents.sharedFiles.push(file);
    },
  };
  return documents;
}

export function createFakeDeviceServices({
  platform = 'ios',
  locale = 'en-US',
  isOnline = true,
  permissions,
}) {
  const openedUrls = [];
  const sharedTexts = [];
  return {
    clock: { now: () => Date.now() },
    network: createFakeNetwork(isOnline),
    appState: createFakeAppState(),
    backButton: createFakeBackButton(),
    clipboard: createFakeClipboard(),
    device: {
      platform,
      getLocales: () => [locale],
      setAppearance() {},
      openedUrls,
      openUrl: async url => void openedUrls.push(url),
    },
    documents: createFakeDocuments(),
    haptics: { tap() {}, confirm() {} },
    permissions: createFakePermissions(permissions),
    shareSheet: {
      sharedTexts,
      shareText: async text => void sharedTexts.push(text),
    },
  };
}
