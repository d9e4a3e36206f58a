import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';
import { version } from '../package.json';
import { changeById, findById } from '../utils/entities';
import { isPassing } from '../utils/errors';
import { serializeWithin } from '../utils/offlineCache';

/** Android cannot read back an AsyncStorage value of over 2 MB. */
const MAX_CACHE_CHARACTERS = 1_500_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: 30_000, gcTime: Infinity, retry: (failures, error) => failures < 1 && isPassing(error) },
    // A change made offline fails at once and says so, where the default would send it silently some time later.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export const persistOptions = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    serialize: (client) => serializeWithin(client, MAX_CACHE_CHARACTERS),
  }),
  maxAge: Infinity,
  buster: version,
  dehydrateOptions: {
    // A failed refresh must not drop what was saved for offline use.
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.transient,
  },
} satisfies PersistQueryClientProviderProps['persistOptions'];

// The default probe calls a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });
onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
);
AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

/** Starts a detail page from the list that led to it: at once, and offline too. */
export function fromLists<Entity>(id: string): { initialData: () => Entity | undefined; initialDataUpdatedAt: number } {
  const everything = (): unknown[] => queryClient.getQueriesData({}).map(([, data]) => data);
  return { initialData: () => findById(everything(), id) as Entity | undefined, initialDataUpdatedAt: 0 };
}

/** Shows a change on every page that holds the entity. */
export function changeEverywhere(id: string, changes: object): void {
  queryClient.setQueriesData({}, (data: unknown) => (findById(data, id) ? changeById(data, id, changes) : undefined));
}

export function refresh(...resources: string[]): void {
  for (const resource of resources) void queryClient.invalidateQueries({ queryKey: [resource] });
}
