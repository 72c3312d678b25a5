/** Works a result out once for each object, and keeps it for as long as that object lives. */
export function memoize<Input extends object, Result>(
  work: (input: Input) => Result,
): (input: Input) => Result {
  const results = new WeakMap<Input, Result>();

  return input => {
    const result = results.get(input) ?? work(input);
    results.set(input, result);
    return result;
  };
}
