import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLocalPicture } from '../hooks/useLocalPicture';
import { makeStyles } from '../hooks/useTheme';
import type { Size } from '../utils/shapes';
import { Icon } from './Icon';

interface Props {
  /** A path on our server, or the address of a picture on this device or at a shop. */
  source: string | null | undefined;
  /** A smaller picture on our server, shown until the source has loaded, and offline. */
  standIn?: string | null;
  /** Leave out where the words beside it say the same. */
  label?: string;
  fit?: ImageContentFit;
  /** Gives an edge to a picture whose ground is as white as the page. */
  outlined?: boolean;
  style?: StyleProp<ViewStyle>;
  onSize?: (pixels: Size) => void;
}

export function Picture({ source, standIn, label, fit = 'cover', outlined, style, onSize }: Props): ReactElement {
  const styles = useStyles();
  const onServer = source?.startsWith('/');
  const local = useLocalPicture(onServer ? source : null);
  const small = useLocalPicture(standIn);
  const uri = onServer ? (local.uri ?? small.uri) : source;
  const [brokenUri, setBrokenUri] = useState<string>();
  const missing = uri ? uri === brokenUri : !source || local.failed;

  return (
    <View style={[styles.frame, outlined && styles.outline, style]}>
      {missing && <Icon name="image-outline" size={28} color="secondary" />}
      {!missing && uri && (
        <Image
          source={{ uri }}
          recyclingKey={source}
          // Heads are at the top of a photo.
          contentPosition={fit === 'cover' ? 'top' : 'center'}
          contentFit={fit}
          // The picture cache is the one copy on disk, so signing out removes every picture.
          cachePolicy="memory"
          accessible={!!label}
          accessibilityLabel={label ?? ''}
          onLoad={onSize && ((event) => onSize(event.source))}
          onError={() => setBrokenUri(uri)}
          style={[StyleSheet.absoluteFill, fit === 'contain' && styles.backdrop]}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.fill },
  outline: { borderWidth: 1, borderColor: colors.fill },
  backdrop: { backgroundColor: colors.backdrop },
}));
