export function without<Value>(values: Value[], unwanted: Value[]): Value[] {
  const unwantedSet = new Set(unwanted);
  return values.filter(value => !unwantedSet.has(value));
}
