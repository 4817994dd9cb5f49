import 'react-native-get-random-values';

import { registerApp } from './src/registerApp';
import { getConfiguration } from './src/services/configuration';
import { createPhoneServices } from './src/services/createPhoneServices';

registerApp(createPhoneServices(getConfiguration()));
