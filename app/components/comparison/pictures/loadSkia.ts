import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';

export type SkiaModule = typeof import('./SkiaPictures');

function hasWebGl(): boolean {
  const context = document.createElement('canvas').getContext('webgl2');
  context?.getExtension('WEBGL_lose_context')?.loseContext();
  return context !== null;
}

async function load(): Promise<SkiaModule | null> {
  if (!hasWebGl()) return null;
  // A download of CanvasKit's own that fails is an error that no caller can catch.
  const response = await fetch(canvasKitUrl);
  if (!response.ok) return null;
  const engine = URL.createObjectURL(await response.blob());
  await LoadSkiaWeb({ locateFile: () => engine }).finally(() => URL.revokeObjectURL(engine));
  // Skia's modules read CanvasKit as they are imported, so they must come second.
  return import('./SkiaPictures');
}

let loading: ReturnType<typeof load> | undefined;

/** The Skia renderer, or null in a browser that has no WebGL or could not download it. */
export function loadSkia(): ReturnType<typeof load> {
  loading ??= load().catch(() => null);
  return loading;
}
