import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

const PAGE_LIMITS = [Infinity, 20, 8, 3, 1];

const isPaged = (value: unknown): value is InfiniteData<unknown> =>
  typeof value === 'object' && value !== null && 'pages' in value && 'pageParams' in value;

/** The cache as JSON, without the oldest pages of its lists where it would be too long. */
export function serializeWithin(client: PersistedClient, maxCharacters: number): string {
  let text = '';
  for (const limit of PAGE_LIMITS) {
    const queries = client.clientState.queries.map(({ state, ...query }) => {
      const { data } = state;
      const kept = isPaged(data)
        ? { pages: data.pages.slice(0, limit), pageParams: data.pageParams.slice(0, limit) }
        : data;
      return { ...query, state: { ...state, data: kept, status: 'success', error: null, fetchFailureReason: null } };
    });
    text = JSON.stringify({ ...client, clientState: { mutations: [], queries } });
    if (text.length <= maxCharacters) break;
  }
  return text;
}
