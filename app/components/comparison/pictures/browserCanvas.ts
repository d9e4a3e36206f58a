// What Skia's web canvas needs put right.

/** Skia draws sRGB but declares its canvas to be Display P3, which would make every garment too vivid. */
export function keepTrueColours(canvas: HTMLCanvasElement): void {
  const context = canvas.getContext('webgl2');
  if (context) context.drawingBufferColorSpace = 'srgb';
}

interface ViewRegistry {
  registerView(id: string, view: { setPicture(): void }): void;
}

/** Skia never forgets a view, and so would keep its last frame, and both pictures with it, for good. */
export function forgetView(id: string): void {
  const { SkiaViewApi } = globalThis as unknown as { SkiaViewApi: ViewRegistry };
  SkiaViewApi.registerView(id, { setPicture: () => undefined });
}
