/** Returns the entries of `values` that differ from `initialValues`, compared as JSON. */
export function pickChangedValues(values, initialValues) {
  const isChanged = ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[name]);
  return Object.fromEntries(Object.entries(values).filter(isChanged));
}
