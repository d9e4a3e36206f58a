import { useIsFocused } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { PlainPictures } from './PlainPictures';
import { SkiaInBrowser } from './SkiaInBrowser';
import type { PicturesProps } from './types';

/** Plain elements show at once, and Skia takes over whenever it is able to draw. */
export const Pictures = memo(function Pictures(props: PicturesProps): ReactElement {
  const [skiaDraws, setSkiaDraws] = useState(false);
  // Skia leaks its textures when its canvas is resized, and throws when it is hidden, so both get a new canvas.
  const visible = useIsFocused();
  const size = `${props.stage.width}x${props.stage.height}`;
  // Its large download must not compete with the pictures'.
  const downloaded = props.uris.every(Boolean);
  return (
    <>
      {visible && downloaded && <SkiaInBrowser key={size} {...props} onDrawing={setSkiaDraws} />}
      <PlainPictures {...props} hidden={skiaDraws} />
    </>
  );
});
