import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useId } from 'react';
import { PAGE_SIZE } from '../core/db/paging';
import type { Read, Reader } from '../core/db/store';
import { useStore } from './app';

// Names do not survive minifying, so each read is keyed by its place in this list.
const reads: unknown[] = [];
const keyOf = (read: unknown) =>
  reads.includes(read) ? reads.indexOf(read) : reads.push(read) - 1;

/**
 * The result of a core read, or undefined until it first arrives. It reruns after every commit
 * while its screen is in front, and when the screen comes back.
 */
export function useRead<Args extends unknown[], Result>(
  read: Read<Args, Result>,
  ...args: Args
): Result | undefined {
  const store = useStore();
  const isFocused = useIsFocused();
  const { data } = useQuery({
    // Each mount reads for itself, so a form never starts from a cached copy of its record.
    queryKey: [keyOf(read), args, useId()],
    // Wrapped, because a query's data may not be undefined and a read's result may.
    queryFn: async () => ({ result: await store.read(read, ...args) }),
    subscribed: isFocused,
    throwOnError: isFocused,
    placeholderData: keepPreviousData,

    gcTime: 0,
  });
  return data?.result;
}

/** A paged core read, in the shape that `List` takes. */
export function usePages<Filter, Item extends object>(
  list: (r: Reader, filter: Filter, after?: NoInfer<Item>) => Promise<Item[]>,
  filter: NoInfer<Filter>,
) {
  const store = useStore();
  const isFocused = useIsFocused();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [keyOf(list), 'pages', filter],
    queryFn: ({ pageParam }: { pageParam?: unknown }) =>
      store.read(list, filter, pageParam as Item | undefined),
    initialPageParam: undefined,
    getNextPageParam: (items: Item[]) => (items.length < PAGE_SIZE ? undefined : items.at(-1)),
    subscribed: isFocused,
    throwOnError: isFocused,
    placeholderData: keepPreviousData,
  });
  return {
    items: data?.pages.flat(),
    loadMore: hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : undefined,
  };
}
