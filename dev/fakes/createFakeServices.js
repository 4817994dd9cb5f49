import { DEV_CONFIGURATION } from '../configuration';
import { createFakeBillingServices } from './billingServices';
import { createFakeCameraServices } from './cameraServices';
import { createFakeApi } from './createFakeApi';
import { createMemoryStorage } from './createMemoryStorage';
import { createFakeDeviceServices } from './deviceServices';
import { createFakeExtensionServices } from './extensionServices';
import { fakeViewServices } from './viewServices';
import { createFakeVoiceServices } from './voiceServices';

/** Builds in-memory stand-ins for every service. Each fake reads its own fields of `options`. */
export function createFakeServices(options = {}) {
  return {
    configuration: DEV_CONFIGURATION,
    api: createFakeApi(options),
    storage: createMemoryStorage(),
    ...fakeViewServices,
    ...createFakeDeviceServices(options),
    ...createFakeCameraServices(options),
    ...createFakeVoiceServices(options),
    ...createFakeExtensionServices(options),
    ...createFakeBillingServices(options),
  };
}
