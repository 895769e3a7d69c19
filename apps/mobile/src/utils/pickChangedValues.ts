/**
 * Returns the entries of `values` that differ from `initialValues`, so that a save does not
 * overwrite another member's change.
 */
export function pickChangedValues<Values extends object>(
  values: Values,
  initialValues: Record<string, unknown> = {},
): Partial<Values> {
  const changes = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[name]),
  );
  return Object.fromEntries(changes) as Partial<Values>;
}
