import { useDeferredValue, useEffect, useMemo, useState } from 'react';

/**
 * Returns the results of `query` in `index`, or null while `query` is blank or the index is still
 * building. The build runs one batch per timer, so that touches and typing are handled in between.
 */
export function useSearchResults(index, query) {
  const [isBuilt, setIsBuilt] = useState(index.isBuilt);
  const deferredQuery = useDeferredValue(query);

  useEffect(() => {
    let timer = setTimeout(function buildBatch() {
      index.buildNextBatch();
      if (index.isBuilt()) {
        setIsBuilt(true);
      } else {
        timer = setTimeout(buildBatch);
      }
    });
    return () => clearTimeout(timer);
  }, [index]);

  return useMemo(
    () =>
      isBuilt && deferredQuery.trim() !== ''
        ? index.search(deferredQuery)
        : null,
    [deferredQuery, index, isBuilt],
  );
}
