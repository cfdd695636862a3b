/** Returns the TextInput props that make the return key move the focus to the field `nextName`. */
export function getNextKeyProps(form, nextName) {
  return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(nextName) };
}

/** Returns the TextInput props that make the return key submit `form`. */
export function getSubmitKeyProps(form) {
  return { enterKeyHint: 'go', onSubmitEditing: () => form.submit() };
}
