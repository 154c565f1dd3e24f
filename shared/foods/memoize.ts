const MAX_CACHE_SIZE = 5000;

/** Caches `compute` by its argument. A full cache is emptied, which bounds memory use. */
export function memoize<Result>(compute: (key: string) => Result): (key: string) => Result {
  const cache = new Map<string, Result>();
  return key => {
    const cachedResult = cache.get(key);
    if (cachedResult !== undefined) return cachedResult;
    const result = compute(key);
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    cache.set(key, result);
    return result;
  };
}
