/** Returns 0 for a scalar. */
export function countElements(dimensions: readonly number[]): number {
  return dimensions.length === 0 ? 0 : dimensions.reduce((product, length) => product * length);
}

export function listSubscripts([length, ...innerDimensions]: readonly number[]): number[][] {
  if (length === undefined) return [[]];
  const innerSubscripts = listSubscripts(innerDimensions);
  return Array.from({ length }, (_, index) => innerSubscripts.map((inner) => [index, ...inner])).flat();
}
