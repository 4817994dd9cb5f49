import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Screen } from '../../components/Screen';
import { useBackHandler } from '../../hooks/useBackHandler';
import {
  dismissShare,
  selectShare,
  selectShareId,
} from '../../store/share/share';
import { closeShare } from '../../store/share/shareActions';
import { ImagesShare } from './ImagesShare';
import { LongTextShare } from './LongTextShare';
import { TextShare } from './TextShare';
import { UntranslatableShare } from './UntranslatableShare';

const COMPONENTS_BY_TYPE = {
  text: TextShare,
  longText: LongTextShare,
  images: ImagesShare,
  link: UntranslatableShare,
  unsupported: UntranslatableShare,
  unreadable: UntranslatableShare,
};

/** Shows the store's current share, and leaves the stack once there is none. */
export function ShareScreen({ navigation }) {
  const dispatch = useDispatch();
  const share = useSelector(selectShare);
  const shareId = useSelector(selectShareId);
  const isFocused = useIsFocused();
  const ShareContent = COMPONENTS_BY_TYPE[share?.type];
  const close = () => dispatch(closeShare(share));
  useBackHandler(isFocused && share !== null, close);

  useEffect(() => {
    if (isFocused && shareId === undefined) {
      navigation.goBack();
    }
  }, [isFocused, navigation, shareId]);

  useEffect(
    () => () => {
      dispatch(dismissShare(shareId));
    },
    [dispatch, shareId],
  );

  return (
    <Screen>
      {share && <ShareContent key={shareId} share={share} onClose={close} />}
    </Screen>
  );
}
