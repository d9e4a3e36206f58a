import type { Rect, Size } from '../../utils/shapes';

/** Chat apps shrink anything larger, and old phones cannot paint it. */
const MAX_SIDE = 4096;
export const JPEG_QUALITY = 95;

/** One picture as it is, or two beside each other with their labels. */
export interface Collage {
  panels: { uri: string; label?: string }[];
  /** The size of one panel. */
  size: Size;
  rtl: boolean;
}

export interface Caption {
  text: string;
  fontSize: number;
  maxWidth: number;
  /** The pill behind the text, and the text's left edge, given how wide the text turned out. */
  place(textWidth: number): { pill: Rect; textX: number };
}

export interface Plan extends Size {
  panels: { uri: string; rect: Rect; caption?: Caption }[];
}

/** In a bottom corner, where even a long name covers no face. */
function captionOf(text: string, panel: Rect, rtl: boolean): Caption {
  const fontSize = Math.round(Math.min(panel.width, panel.height) / 22);
  const inset = fontSize * 0.8;
  const height = 2 * fontSize;
  const y = panel.y + panel.height - inset - height;
  return {
    text,
    fontSize,
    maxWidth: panel.width - 4 * inset,
    place(textWidth) {
      const width = textWidth + 2 * inset;
      const x = rtl ? panel.x + panel.width - inset - width : panel.x + inset;
      return { pill: { x, y, width, height }, textX: x + inset };
    },
  };
}

/** Upright pictures stand in a row, in reading order, and wide ones in a column. */
export function planOf({ panels, size, rtl }: Collage): Plan {
  const inRow = size.width <= size.height;
  const count = panels.length;
  const gap = Math.round(Math.min(size.width, size.height) / 100);
  const gaps = gap * (count - 1);
  const [along, across] = inRow ? [size.width, size.height] : [size.height, size.width];
  const scale = Math.min(1, (MAX_SIDE - gaps) / (along * count), MAX_SIDE / across);
  const width = Math.floor(size.width * scale);
  const height = Math.floor(size.height * scale);

  return {
    width: inRow ? width * count + gaps : width,
    height: inRow ? height : height * count + gaps,
    panels: panels.map(({ uri, label }, index) => {
      const place = inRow && rtl ? count - 1 - index : index;
      const rect = { x: inRow ? place * (width + gap) : 0, y: inRow ? 0 : place * (height + gap), width, height };
      return { uri, rect, caption: label ? captionOf(label, rect, rtl) : undefined };
    }),
  };
}
