import { createSlice } from '@reduxjs/toolkit';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: { current: null },
  reducers: {
    /**
     * Shows `{messageKey, values, tone, onUndo}`. `messageKey` is `namespace:key`, `tone` is
     * `success` (the default), `info` or `danger`, and `onUndo` adds an Undo button.
     */
    showToast(state, { payload }) {
      state.current = payload;
    },
    hideToast(state) {
      state.current = null;
    },
  },
  selectors: {
    selectToast: state => state.current,
  },
});

export const { showToast, hideToast } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;
