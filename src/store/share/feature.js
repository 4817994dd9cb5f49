import { combineStops, watchSelector } from '../watchSelector';
import { receiveShare, selectShare, shareSlice } from './share';

/** Stores each incoming share, and deletes its temporary copies however it leaves the store. */
function startShareReceiver({ store, services: { shareInbox } }) {
  return combineStops([
    watchSelector(store, selectShare, (share, previousShare) => {
      if (previousShare && previousShare.id !== share?.id) {
        shareInbox.release(previousShare);
      }
    }),
    shareInbox.subscribe(share => store.dispatch(receiveShare(share))),
  ]);
}

export const shareFeature = {
  reducers: { share: shareSlice.reducer },
  start: startShareReceiver,
};
