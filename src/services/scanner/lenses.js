/** The lens with `facing`, else the other one, else null. */
export function selectLens(lenses, facing) {
  return lenses.find(lens => lens.facing === facing) ?? lenses[0] ?? null;
}

/** An empty list has not been filled yet, so it proves nothing. */
export function isLensMissing(lenses, facing) {
  return lenses.length > 0 && lenses.every(lens => lens.facing !== facing);
}
