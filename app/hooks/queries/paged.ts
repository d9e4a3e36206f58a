import {
  infiniteQueryOptions,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { pageOf, type Page } from '@tryon/contract';
import type { z } from 'zod';
import { request } from '../../services/api';

const PAGE_SIZE = 60;

export type Pages<Item> = InfiniteData<Page<Item>, string | null>;
export type PagedOptions<Item> = UseInfiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, string | null>;
export type PagedList<Item> = Omit<UseInfiniteQueryResult<Item[]>, 'data'> & {
  data: Item[] | undefined;
  items: Item[];
};

const allItems = <Item>({ pages }: Pages<Item>): Item[] => pages.flatMap((page) => page.items);

export function pagedOptions<Item>(
  queryKey: QueryKey,
  schema: z.ZodType<Item>,
  path: string,
  filter: Record<string, string | undefined> = {},
): PagedOptions<Item> {
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      request(pageOf(schema), path, { query: { ...filter, limit: PAGE_SIZE, cursor: pageParam ?? undefined }, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems<Item>,
  });
}

export function usePaged<Item>(options: PagedOptions<Item>): PagedList<Item> {
  const query = useInfiniteQuery(options);
  return { ...query, items: query.data ?? [] };
}

/** The same pages with only some of their items. */
export function keepItems<Item>(data: Pages<Item> | undefined, keep: (item: Item) => boolean): Pages<Item> | undefined {
  return data && { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.filter(keep) })) };
}
