import { useEffect, useMemo, useState } from 'react';
import { listTerms } from '../content/search/terms';

/**
 * Returns the results of `query` in `index`. Returns null while the index is building, and while
 * `query` has no searchable word yet, such as "why is my". The build runs one batch per timer, so
 * that touches and typing are handled in between.
 */
export function useSearchResults(index, query) {
  const [isBuilt, setIsBuilt] = useState(index.isBuilt);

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

  return useMemo(() => {
    if (!isBuilt) {
      return null;
    }
    const results = index.search(query);
    return results.length > 0 || listTerms(query).length > 0 ? results : null;
  }, [index, isBuilt, query]);
}
