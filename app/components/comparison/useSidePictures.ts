import { useCallback, useState } from 'react';
import { useLocalPicture } from '../../hooks/useLocalPicture';
import type { Pair } from '../../utils/shapes';

export interface Side {
  /** A private picture on the server. */
  path: string;
  label: string;
}

export interface SidePictures {
  uris: Pair<string | undefined>;
  labels: Pair<string>;
  status: 'loading' | 'failed' | 'loaded';
  retry: () => void;
  /** For the renderer, when a file turns out to be no picture. */
  reportBroken: () => void;
  /** Counts broken files downloaded again. A phone's file keeps its URI, so only this says to decode it anew. */
  repairs: number;
}

type Loaded = Pick<SidePictures, 'uris' | 'labels'>;

const keyOf = ({ uris, labels }: Loaded): string => JSON.stringify([uris, labels]);

/** While a newly chosen side loads, the last whole pair stays up, with the labels that belong to it. */
export function useSidePictures([before, after]: Pair<Side>): SidePictures {
  const first = useLocalPicture(before.path);
  const second = useLocalPicture(after.path);
  const wanted: Loaded = { uris: [first.uri, second.uri], labels: [before.label, after.label] };
  const complete = !!first.uri && !!second.uri;

  const [shown, setShown] = useState<Loaded | null>(null);
  if (complete && (!shown || keyOf(shown) !== keyOf(wanted))) setShown(wanted);

  const paths = `${before.path} ${after.path}`;
  const [brokenPaths, setBrokenPaths] = useState<string>();
  const reportBroken = useCallback(() => setBrokenPaths(paths), [paths]);
  const broken = brokenPaths === paths;

  const [repairs, setRepairs] = useState(0);

  async function retry(): Promise<void> {
    await Promise.all([first, second].filter(({ failed }) => broken || failed).map((picture) => picture.retry()));
    if (!broken) return;
    setBrokenPaths(undefined);
    setRepairs(repairs + 1);
  }

  const failed = (broken && complete) || first.failed || second.failed;
  const status = failed ? 'failed' : complete ? 'loaded' : 'loading';
  return { ...(shown ?? wanted), status, retry, reportBroken, repairs };
}
