import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { pickPicture, useWaitingPick } from '../services/picks';
import type { PickedPicture, PickPurpose, PictureSource } from '../types/pictures';

/** Gives a function that opens the camera or the gallery, or the page that explains a refused permission. */
export function usePicker(
  purpose: PickPurpose,
  onPicked: (picture: PickedPicture) => void,
): (source: PictureSource) => Promise<void> {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { pick } = useWaitingPick();
  const deliver = useEffectEvent(onPicked);

  useEffect(() => {
    if (!focused || pick?.purpose !== purpose) return;
    useWaitingPick.setState({ pick: null });
    deliver(pick.picture);
  }, [focused, pick, purpose]);

  return async (source) => {
    if ((await pickPicture(source, purpose)) === 'denied') navigation.navigate('Permission', { source, purpose });
  };
}
