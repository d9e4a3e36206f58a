import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { lightColors } from '../../../constants/theme';
import type { Rect } from '../../../utils/shapes';
import { SHADE_OPACITY } from '../logic/scene';
import type { PicturesProps } from './types';
import { useDecodedPair } from './useDecodedPair';

const FILL: CSSProperties = { width: '100%', height: '100%' };

async function preload(uri: string): Promise<string> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return uri;
}

function placed({ x, y, width, height }: Rect): { left: number; top: number; width: number; height: number } {
  'worklet';
  return { left: x, top: y, width, height };
}

function Side({ uri, side, scene }: { uri: string; side: 0 | 1; scene: PicturesProps['scene'] }): ReactElement {
  const clipped = useAnimatedStyle(() => {
    const { clip, opacity } = scene.get().layers[side];
    return { ...placed(clip), opacity };
  });
  const inside = useAnimatedStyle(() => {
    const { clip, picture } = scene.get().layers[side];
    return placed({ ...picture, x: picture.x - clip.x, y: picture.y - clip.y });
  });
  return (
    <Animated.View style={[styles.clip, clipped]}>
      <Animated.View style={[styles.free, inside]}>
        <img src={uri} alt="" decoding="sync" style={FILL} />
      </Animated.View>
    </Animated.View>
  );
}

function Divider({ scene }: Pick<PicturesProps, 'scene'>): ReactElement {
  const shade = useAnimatedStyle(() => placed(scene.get().shade));
  const divider = useAnimatedStyle(() => placed(scene.get().divider));
  return (
    <>
      <Animated.View style={[styles.shade, shade]} />
      <Animated.View style={[styles.divider, divider]} />
    </>
  );
}

/** The same scene in plain elements, for a browser that has not loaded Skia yet, or cannot run it. */
export function PlainPictures({ hidden, ...props }: PicturesProps & { hidden: boolean }): ReactElement | null {
  const { scene } = props;
  const uris = useDecodedPair(props, preload);
  if (!uris || hidden) return null;
  return (
    <View style={StyleSheet.absoluteFill} testID="plain-pictures">
      <Side uri={uris[1]} side={1} scene={scene} />
      <Side uri={uris[0]} side={0} scene={scene} />
      <Divider scene={scene} />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', overflow: 'hidden' },
  free: { position: 'absolute' },
  shade: { position: 'absolute', backgroundColor: lightColors.scrim, opacity: SHADE_OPACITY },
  divider: { position: 'absolute', backgroundColor: lightColors.onScrim },
});
