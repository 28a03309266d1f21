export function parseIntegerOption(name: string, text: string, min: number, max: number): number {
  if (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) return Number(text);
  throw new Error(`--${name} must be an integer from ${min} to ${max}, received "${text}"`);
}
