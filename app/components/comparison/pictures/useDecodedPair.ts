import { useEffect, useState } from 'react';
import type { Pair } from '../../../utils/shapes';
import type { PicturesProps } from './types';

type Decode<Picture> = (uri: string) => Promise<Picture>;

/** Keeps the last picture until the next is decoded, so that changing a side never flashes. */
function useDecoded<Picture>(uri: string | undefined, decode: Decode<Picture>, onError: () => void): Picture | null {
  const [picture, setPicture] = useState<Picture | null>(null);
  useEffect(() => {
    if (!uri) return;
    let wanted = true;
    decode(uri).then(
      (decoded) => wanted && setPicture(decoded),
      () => wanted && onError(),
    );
    return () => {
      wanted = false;
    };
  }, [uri, decode, onError]);
  return picture;
}

/** What to draw on each side, or null until there is anything to draw. */
export function useDecodedPair<Picture>(
  { uris, onShown, onError }: PicturesProps,
  decode: Decode<Picture>,
): Pair<Picture> | null {
  const before = useDecoded(uris[0], decode, onError);
  const after = useDecoded(uris[1], decode, onError);
  const complete = before !== null && after !== null;

  useEffect(() => {
    if (complete) onShown();
  }, [complete, onShown]);

  const either = before ?? after;
  return either === null ? null : [either, after ?? either];
}
