import { useNavigation } from '@react-navigation/native';
import type { Garment } from '@tryon/contract';
import { useEffect, useEffectEvent, useRef } from 'react';
import { recoverPick } from '../services/picks';
import { localPicture } from '../services/pictureCache';
import { queryClient } from '../services/queryClient';
import { useMe } from './queries/account';
import { favoritesQueries } from './queries/favorites';
import { wardrobeQuery } from './queries/garments';
import type { Pages } from './queries/paged';
import { useOnline } from './useOnline';

/** The Try-On tab loads History itself. */
async function saveListsForOffline(): Promise<void> {
  const { tryon, search, product } = favoritesQueries;
  await Promise.all([
    queryClient.prefetchInfiniteQuery(wardrobeQuery()),
    queryClient.prefetchInfiniteQuery(tryon),
    queryClient.prefetchInfiniteQuery(search),
    queryClient.prefetchInfiniteQuery(product),
  ]);
  const newest = queryClient.getQueryData<Pages<Garment>>(wardrobeQuery().queryKey)?.pages[0]?.items ?? [];
  // One at a time, so that the page in front gets its pictures first.
  for (const { thumbnailUrl } of newest) await localPicture(thumbnailUrl);
}

/** What happens once a shopper is in: lists are saved for offline use, and unfinished business comes up. */
export function useArrival(): void {
  const navigation = useNavigation();
  const online = useOnline();
  const { data: me, isStale } = useMe();
  const resumed = useRef(false);
  // A saved account without a photo may have got one since.
  const known = me !== undefined && (me.bodyPhoto !== null || !isStale);

  useEffect(() => {
    // A list that fails here reports it when it is opened.
    if (online) saveListsForOffline().catch(() => undefined);
  }, [online]);

  const resume = useEffectEvent(async () => {
    const purpose = await recoverPick();
    if (purpose === 'finder') navigation.navigate('Tabs', { screen: 'Finder' });
    else if (purpose === 'wardrobe') navigation.navigate('AddGarment');
    else if (purpose === 'bodyPhoto' || (!me?.bodyPhoto && navigation.isFocused())) navigation.navigate('BodyPhoto');
  });

  useEffect(() => {
    if (known && !resumed.current) void resume();
    resumed.current ||= known;
  }, [known]);
}
