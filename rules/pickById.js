/** Picks one of `options` deterministically, so that a record keeps its colour or picture. */
export function pickById(id, options) {
  const checksum = [...id].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return options[checksum % options.length];
}
