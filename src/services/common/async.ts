/** Shares one call of `task` between all callers. After a rejection, the next caller runs it again. */
export function memoizeSuccess<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let result: Promise<Result> | null = null;
  return () => {
    result ??= task().catch(error => {
      result = null;
      throw error;
    });
    return result;
  };
}

/** Shares a call of `task` between the callers that pass the same key while it is in flight. */
export function deduplicateByKey<Argument, Result>(
  task: (argument: Argument) => Promise<Result>,
  getKey: (argument: Argument) => string = String,
): (argument: Argument) => Promise<Result> {
  const resultsByKey = new Map<string, Promise<Result>>();
  return argument => {
    const key = getKey(argument);
    const result = resultsByKey.get(key) ?? task(argument).finally(() => resultsByKey.delete(key));
    resultsByKey.set(key, result);
    return result;
  };
}
