import { AppRegistry, TextInput } from 'react-native';

import { navigationRef } from '../../src/navigation/navigationRef';
import { registerApp } from '../../src/registerApp';
import * as records from '../../src/store/records';
import { seedStorage } from '../fakes/seedStorage';
import { applyFontScale } from './applyFontScale';
import { createPreviewServices } from './services/createPreviewServices';

// The bottom sheet's inputs call this, which react-native-web has only under its former name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

// phone.html?options=JSON: the options of createFakeServices, `fontScale`, and `storedSlices` for seedStorage.
const options = JSON.parse(
  new URLSearchParams(location.search).get('options') ?? '{}',
);
if (options.fontScale) {
  applyFontScale(options.fontScale);
}
const services = createPreviewServices(options);
if (options.storedSlices) {
  await seedStorage(services.storage, options.storedSlices);
}
const store = registerApp(services);

// The dev controls and the browser tests drive the app through this handle.
window.tolka = { services, store, records, navigation: navigationRef };

AppRegistry.runApplication('Tolka', {
  rootTag: document.getElementById('root'),
});
