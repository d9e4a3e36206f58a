import {
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkPicture,
} from '@shopify/react-native-skia';
import { lightColors } from '../../../constants/theme';
import type { Pair, Size } from '../../../utils/shapes';
import { SHADE_OPACITY, type Layer, type Scene } from '../logic/scene';

interface Texture extends Size {
  paint: SkPaint;
}

/** Made once for a pair of pictures, so that a frame allocates next to nothing. */
export interface Brushes {
  textures: Pair<Texture>;
  shade: SkPaint;
  divider: SkPaint;
}

/**
 * Without mipmaps, fine stripes shimmer when an HD picture is shown small. Skia's <Image> ignores them, and so does
 * its <ImageShader> on the web, which is why the scene is drawn by hand.
 */
function textureOf(image: SkImage): Texture {
  const paint = Skia.Paint();
  paint.setShader(image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.Linear));
  return { paint, width: image.width(), height: image.height() };
}

function inkOf(colour: string, opacity: number): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(colour));
  paint.setAlphaf(paint.getAlphaf() * opacity);
  return paint;
}

export function brushesOf(before: SkImage, after: SkImage): Brushes {
  return {
    textures: [textureOf(before), textureOf(after)],
    shade: inkOf(lightColors.scrim, SHADE_OPACITY),
    divider: inkOf(lightColors.onScrim, 1),
  };
}

function drawLayer(canvas: SkCanvas, { picture, clip, opacity }: Layer, { paint, width, height }: Texture): void {
  'worklet';
  canvas.save();
  canvas.clipRect(clip, ClipOp.Intersect, false);
  canvas.translate(picture.x, picture.y);
  canvas.scale(picture.width / width, picture.height / height);
  paint.setAlphaf(opacity);
  canvas.drawPaint(paint);
  canvas.restore();
}

export function recordScene(scene: Scene, brushes: Brushes): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  drawLayer(canvas, scene.layers[1], brushes.textures[1]);
  drawLayer(canvas, scene.layers[0], brushes.textures[0]);
  canvas.drawRect(scene.shade, brushes.shade);
  canvas.drawRect(scene.divider, brushes.divider);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
