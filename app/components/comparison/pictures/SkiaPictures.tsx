import { Canvas, FilterMode, Group, Image, MipmapMode, Rect, type SkImage } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { lightColors } from '../../../constants/theme';
import { decodeForSkia } from '../../../services/decodeForSkia';
import { SHADE_OPACITY } from '../logic/scene';
import type { PicturesProps } from './types';
import { useDecodedPair } from './useDecodedPair';

/** Mipmaps keep fine stripes from shimmering when an HD picture is shown small. */
const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

function Side({ image, side, scene }: { image: SkImage; side: 0 | 1; scene: PicturesProps['scene'] }): ReactElement {
  const clip = useDerivedValue(() => scene.get().layers[side].clip);
  const rect = useDerivedValue(() => scene.get().layers[side].picture);
  const opacity = useDerivedValue(() => scene.get().layers[side].opacity);
  return (
    <Group clip={clip}>
      <Image image={image} rect={rect} opacity={opacity} fit="fill" sampling={SAMPLING} />
    </Group>
  );
}

interface Props extends PicturesProps {
  /** Web only: the canvas has its drawing context. */
  onSurface?: () => void;
}

export const SkiaPictures = memo(function SkiaPictures(props: Props): ReactElement {
  const { scene, onSurface } = props;
  const images = useDecodedPair(props, decodeForSkia);
  const shade = useDerivedValue(() => scene.get().shade);
  const divider = useDerivedValue(() => scene.get().divider);
  return (
    <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb" onLayout={onSurface}>
      {images && (
        <>
          <Side image={images[1]} side={1} scene={scene} />
          <Side image={images[0]} side={0} scene={scene} />
          <Rect rect={shade} color={lightColors.scrim} opacity={SHADE_OPACITY} />
          <Rect rect={divider} color={lightColors.onScrim} />
        </>
      )}
    </Canvas>
  );
});
