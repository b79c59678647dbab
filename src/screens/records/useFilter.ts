import { useState } from 'react';

/** A list's filter, and the props that bind one of its parts to a control. */
export function useFilter<Filter extends { search?: string; archived?: boolean }>() {
  const [filter, setFilter] = useState<Partial<Filter>>({});
  const bind = <Part extends keyof Filter>(part: Part) => ({
    value: filter[part],
    onChange: (value: Filter[Part] | undefined) =>
      setFilter((rest) => ({ ...rest, [part]: value })),
  });
  const search = { ...bind('search'), value: filter.search ?? '' };
  const partsInUse = Object.values(filter).filter(Boolean).length;
  const isWholeArchive = partsInUse === 1 && Boolean(filter.archived);
  return { filter, bind, search, isNarrowed: partsInUse > 0, isWholeArchive };
}
