import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { pageWidth, radius, shadow, space } from '../constants/theme';
import { makeStyles } from '../hooks/useTheme';
import { useToast } from '../services/toast';
import { Appear } from './Appear';
import { Text } from './Text';

const SHOWN_MS = 4000;
const ABOVE_BAR = 92;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { message } = useToast();

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => useToast.setState({ message: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  return (
    <View style={[styles.layer, { bottom: bottom + ABOVE_BAR }]}>
      <Appear role="alert" fromY={space.md} style={styles.toast}>
        <Text variant="label" color="page" centered>
          {message.text}
        </Text>
      </Appear>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  layer: { position: 'absolute', start: space.gutter, end: space.gutter, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    maxWidth: pageWidth.reading,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.title,
    ...shadow.floating,
  },
}));
