import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

/** While it is on, Android's back button leaves full screen rather than the page. */
export function useFullScreen(): [boolean, (on: boolean) => void] {
  const [on, setOn] = useState(false);
  const navigation = useNavigation();

  useEffect(() => {
    // iOS would take a drag to the right, anywhere on the page, for a swipe back.
    navigation.setOptions({ fullScreenGestureEnabled: false, gestureEnabled: !on, autoHideHomeIndicator: on });
    if (!on) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setOn(false);
      return true;
    });
    return () => listener.remove();
  }, [navigation, on]);

  return [on, setOn];
}
