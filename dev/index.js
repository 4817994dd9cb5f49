import 'react-native-get-random-values';

import { registerApp } from '../src/registerApp';
import { createPhoneServices } from '../src/services/createPhoneServices';
import { DEV_CONFIGURATION } from './configuration';
import { createFakeBillingServices } from './fakes/billingServices';
import { connectEmulators } from './firebase';

// The iOS Simulator shares the computer's loopback; on Android, `adb reverse` forwards the ports.
const services = createPhoneServices(DEV_CONFIGURATION, connectEmulators);

registerApp({ ...services, ...createFakeBillingServices(services.device) });
