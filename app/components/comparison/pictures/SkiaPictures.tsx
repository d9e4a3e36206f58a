import { Canvas, Picture, type SkImage } from '@shopify/react-native-skia';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { decodeForSkia } from '../../../services/decodeForSkia';
import { brushesOf, recordScene } from './drawScene';
import type { PicturesProps } from './types';
import { useDecodedPair } from './useDecodedPair';

interface FrameProps extends Pick<PicturesProps, 'scene'> {
  before: SkImage;
  after: SkImage;
}

function Frame({ before, after, scene }: FrameProps): ReactElement {
  const brushes = useMemo(() => brushesOf(before, after), [before, after]);
  const picture = useDerivedValue(() => recordScene(scene.get(), brushes));
  return <Picture picture={picture} />;
}

interface Props extends PicturesProps {
  /** Web only: the canvas has its drawing context. */
  onSurface?: () => void;
}

export const SkiaPictures = memo(function SkiaPictures(props: Props): ReactElement {
  const images = useDecodedPair(props, decodeForSkia);
  return (
    <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb" onLayout={props.onSurface}>
      {images && <Frame before={images[0]} after={images[1]} scene={props.scene} />}
    </Canvas>
  );
});
