import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { markUsed, pictureQueries, pictureQuery, reloadPicture } from '../services/pictureCache';

export interface LocalPicture {
  /** Undefined while it loads, and after a failure. */
  uri: string | undefined;
  failed: boolean;
  retry: () => Promise<void>;
}

/** A private picture as a URI that any image view can show, also offline once it has been seen. */
export function useLocalPicture(path: string | null | undefined): LocalPicture {
  const { data: uri, isError: failed } = useQuery({ ...pictureQuery(path ?? ''), enabled: !!path }, pictureQueries);

  useEffect(() => {
    if (path) markUsed(path);
  }, [path]);

  const retry = useCallback(async () => {
    if (path) await reloadPicture(path);
  }, [path]);

  return { uri, failed, retry };
}
