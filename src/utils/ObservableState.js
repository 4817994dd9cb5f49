/** Holds an immutable `state` object, with the interface that useSyncExternalStore expects. */
export class ObservableState {
  listeners = new Set();

  constructor(initialState) {
    this.state = initialState;
  }

  getState = () => this.state;

  subscribe = listener => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setState(changes) {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach(listener => listener());
  }
}
