import { AppRegistry } from 'react-native';

import { App } from './App';
import { createStore } from './store/createStore';

/** Registers the root component that the native projects start, and returns its store. */
export function registerApp(services) {
  const store = createStore(services);
  function Root() {
    return <App services={services} store={store} />;
  }
  AppRegistry.registerComponent('Tolka', () => Root);
  return store;
}
