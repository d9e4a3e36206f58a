import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import type { Pair } from '../../../utils/shapes';
import { forgetView, keepTrueColours } from './browserCanvas';
import { loadSkia, type SkiaModule } from './loadSkia';
import type { PicturesProps } from './types';

const STILL_MS = 250;
/** Skia records a picture in one frame and draws it in the next; the rest is margin. */
const FRAMES_TO_DRAW = 4;
const NOTHING_YET: Pair<undefined> = [undefined, undefined];
const FILL: CSSProperties = { position: 'absolute', inset: 0 };

interface Props extends PicturesProps {
  onDrawing: (drawing: boolean) => void;
}

/** Loading and starting Skia each cost a few frames, so each waits until nothing moves. */
function useSkiaWhenStill(scene: PicturesProps['scene']): SkiaModule | null {
  const [skia, setSkia] = useState<SkiaModule | null>(null);
  useEffect(() => {
    let loaded: SkiaModule | null | undefined;
    let last = scene.get();
    const timer = setInterval(() => {
      const still = last === scene.get();
      last = scene.get();
      if (!still) return;
      if (loaded === undefined) return void loadSkia().then((outcome) => (loaded = outcome));
      clearInterval(timer);
      setSkia(loaded);
    }, STILL_MS);
    return () => clearInterval(timer);
  }, [scene]);
  return skia;
}

export function SkiaInBrowser({ onDrawing, uris, ...props }: Props): ReactElement | null {
  const skia = useSkiaWhenStill(props.scene);
  const frame = useRef<HTMLDivElement>(null);
  const [phase, setPhase] = useState<'starting' | 'blank' | 'decoded' | 'lost'>('starting');
  const giveUp = useCallback(() => setPhase('lost'), []);
  const decoded = useCallback(() => setPhase('decoded'), []);

  const prepare = useCallback(() => {
    const canvas = frame.current?.querySelector('canvas');
    if (!canvas) return;
    keepTrueColours(canvas);
    canvas.addEventListener('webglcontextlost', giveUp);
    setPhase('blank');
  }, [giveUp]);

  useEffect(() => {
    const view = frame.current?.firstElementChild;
    return view ? () => forgetView(view.id) : undefined;
  }, [skia]);

  useLayoutEffect(() => {
    if (phase !== 'decoded') return;
    let request = 0;
    const after = (frames: number): void => {
      request = requestAnimationFrame(() => (frames > 1 ? after(frames - 1) : onDrawing(true)));
    };
    after(FRAMES_TO_DRAW);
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
