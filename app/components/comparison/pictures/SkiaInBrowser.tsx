import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import type { Pair } from '../logic/shapes';
import { loadSkia, type SkiaModule } from './loadSkia';
import type { PicturesProps } from './types';

/** Keeps a window that is being resized from opening a WebGL context at every step. */
const SETTLE_MS = 200;
const NOTHING_YET: Pair<undefined> = [undefined, undefined];
const FILL: CSSProperties = { position: 'absolute', inset: 0 };

type Phase = 'starting' | 'blank' | 'decoded' | 'lost';

interface Props extends PicturesProps {
  onDrawing: (drawing: boolean) => void;
}

function useSkia(): SkiaModule | null {
  const [skia, setSkia] = useState<SkiaModule | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => void loadSkia().then(setSkia), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return skia;
}

export function SkiaInBrowser({ onDrawing, uris, ...props }: Props): ReactElement | null {
  const skia = useSkia();
  const frame = useRef<HTMLDivElement>(null);
  const [phase, setPhase] = useState<Phase>('starting');
  const giveUp = useCallback(() => setPhase('lost'), []);
  const decoded = useCallback(() => setPhase('decoded'), []);

  const prepare = useCallback(() => {
    const canvas = frame.current?.querySelector('canvas');
    const context = canvas?.getContext('webgl2');
    if (!canvas || !context) return giveUp();
    // Skia draws sRGB but declares the canvas to be Display P3, which would make every garment too vivid.
    context.drawingBufferColorSpace = 'srgb';
    canvas.addEventListener('webglcontextlost', giveUp);
    setPhase('blank');
  }, [giveUp]);

  useLayoutEffect(() => {
    if (phase !== 'decoded') return;
    // Skia records a picture in one frame and draws it in the next.
    let request = 0;
    const after = (frames: number): void => {
      request = requestAnimationFrame(() => (frames > 1 ? after(frames - 1) : onDrawing(true)));
    };
    after(4);
    return () => {
      cancelAnimationFrame(request);
      onDrawing(false);
    };
  }, [phase, onDrawing]);

  if (!skia || phase === 'lost') return null;
  return (
    <div ref={frame} style={FILL}>
      <skia.SkiaPictures
        {...props}
        uris={phase === 'starting' ? NOTHING_YET : uris}
        onSurface={prepare}
        onShown={decoded}
        onError={giveUp}
      />
    </div>
  );
}
