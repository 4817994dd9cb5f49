import { createSlice } from '@reduxjs/toolkit';

import { personalDataCleared } from '../account/personalDataCleared';

/** The latest share of `services.shareInbox`, from its arrival until the user leaves it. */
export const shareSlice = createSlice({
  name: 'share',
  initialState: { current: null },
  reducers: {
    receiveShare(state, { payload: share }) {
      state.current = share;
    },
    /** Does nothing if a later share has replaced the one with `id`. */
    dismissShare(state, { payload: id }) {
      if (state.current?.id === id) {
        state.current = null;
      }
    },
    disableReplace(state, { payload: id }) {
      if (state.current?.id === id) {
        state.current.canReplace = false;
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(personalDataCleared, state => {
      state.current = null;
    }),
  selectors: {
    selectShare: state => state.current,
    selectShareId: state => state.current?.id,
  },
});

export const { receiveShare, dismissShare, disableReplace } =
  shareSlice.actions;

export const { selectShare, selectShareId } = shareSlice.selectors;
