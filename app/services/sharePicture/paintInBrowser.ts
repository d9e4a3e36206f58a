import { fontFamily, lightColors } from '../../constants/theme';
import { bitmapOf } from '../../utils/bitmapOf';
import { JPEG_QUALITY, planOf, type Caption, type Collage } from './collage';

type Context = OffscreenCanvasRenderingContext2D;

function shortened(context: Context, text: string, maxWidth: number): string {
  const letters = [...text];
  let shown = text;
  while (context.measureText(shown).width > maxWidth && letters.pop()) shown = `${letters.join('')}…`;
  return shown;
}

function drawCaption(context: Context, { text, fontSize, maxWidth, place }: Caption): void {
  context.font = `600 ${fontSize}px ${fontFamily}`;
  const shown = shortened(context, text, maxWidth);
  const { pill, textX } = place(context.measureText(shown).width);
  context.fillStyle = lightColors.scrim;
  context.beginPath();
  context.roundRect(pill.x, pill.y, pill.width, pill.height, pill.height / 2);
  context.fill();
  context.fillStyle = lightColors.onScrim;
  context.fillText(shown, textX, pill.y + pill.height * 0.52);
}

/** The twin of `paint`, on a 2D canvas: CanvasKit has no fonts, and may not be there at all. */
export async function paintInBrowser(collage: Collage): Promise<Blob> {
  const { width, height, panels } = planOf(collage);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('There is not enough memory to paint the picture.');
  context.imageSmoothingQuality = 'high';
  context.direction = collage.rtl ? 'rtl' : 'ltr';
  context.textAlign = 'left';
  context.textBaseline = 'middle';
  context.fillStyle = lightColors.backdrop;
  context.fillRect(0, 0, width, height);
  for (const { uri, rect, caption } of panels) {
    const bitmap = await bitmapOf(uri);
    context.drawImage(bitmap, rect.x, rect.y, rect.width, rect.height);
    bitmap.close();
    if (caption) drawCaption(context, caption);
  }
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY / 100 });
}
