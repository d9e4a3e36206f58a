import {
  FilterMode,
  FontWeight,
  ImageFormat,
  MipmapMode,
  Skia,
  TextAlign,
  TextDirection,
  type SkCanvas,
} from '@shopify/react-native-skia';
import { lightColors } from '../../constants/theme';
import { decodeForSkia } from '../decodeForSkia';
import { JPEG_QUALITY, planOf, type Caption, type Collage } from './collage';

function drawCaption(canvas: SkCanvas, { text, fontSize, maxWidth, place }: Caption, rtl: boolean): void {
  // A paragraph, unlike plain text, shapes Arabic and finds a system font for every script.
  const paragraph = Skia.ParagraphBuilder.Make({
    maxLines: 1,
    ellipsis: '…',
    textAlign: TextAlign.Left,
    textDirection: rtl ? TextDirection.RTL : TextDirection.LTR,
  })
    .pushStyle({ color: Skia.Color(lightColors.onScrim), fontSize, fontStyle: { weight: FontWeight.SemiBold } })
    .addText(text)
    .build();
  paragraph.layout(maxWidth);
  const { pill, textX } = place(paragraph.getLongestLine());
  const scrim = Skia.Paint();
  scrim.setColor(Skia.Color(lightColors.scrim));
  canvas.drawRRect({ rect: pill, rx: pill.height / 2, ry: pill.height / 2 }, scrim);
  paragraph.paint(canvas, textX, pill.y + (pill.height - paragraph.getHeight()) / 2);
}

/** A new JPEG made from pixels alone, so that nothing else of the sources can travel with it. */
export async function paint(collage: Collage): Promise<Uint8Array<ArrayBuffer>> {
  const { width, height, panels } = planOf(collage);
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error('There is not enough memory to paint the picture.');
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(lightColors.backdrop));
    for (const { uri, rect, caption } of panels) {
      const image = await decodeForSkia(uri);
      const whole = { x: 0, y: 0, width: image.width(), height: image.height() };
      canvas.drawImageRectOptions(image, whole, rect, FilterMode.Linear, MipmapMode.None);
      image.dispose();
      if (caption) drawCaption(canvas, caption, collage.rtl);
    }
    return new Uint8Array(surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY));
  } finally {
    surface.dispose();
  }
}
