import { createSlice } from '@reduxjs/toolkit';

export const networkSlice = createSlice({
  name: 'network',
  initialState: { isOnline: true },
  reducers: {
    setOnline(state, { payload }) {
      state.isOnline = payload;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
  },
});

export const { setOnline } = networkSlice.actions;
export const { selectIsOnline } = networkSlice.selectors;

export function startNetworkMonitor({ store, services }) {
  return services.network.subscribe(isOnline =>
    store.dispatch(setOnline(isOnline)),
  );
}
