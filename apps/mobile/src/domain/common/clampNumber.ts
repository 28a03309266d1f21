/** Not a worklet. On the UI thread, use `clamp` of react-native-reanimated. */
export function clampNumber(value: number, min: number, max: number): number {
  return value < min ? min : value > max ? max : value;
}
