export const SCHEMA_COLOURS = {
  Grey: '#7C8798',
  Blue: '#3B8EEA',
  Green: '#22A559',
  Orange: '#E8862E',
  Red: '#E5484D',
  Violet: '#A871E8',
  Teal: '#14A8B0',
  Yellow: '#D9B310',
} as const;

function parseChannels(colour: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(colour.slice(offset, offset + 2), 16));
}

/** WCAG relative luminance. */
function computeLuminance(colour: string): number {
  const [red = 0, green = 0, blue = 0] = parseChannels(colour).map((channel) =>
    channel <= 10 ? channel / 3294.6 : ((channel / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function computeContrast(first: string, second: string): number {
  const ratio = (computeLuminance(first) + 0.05) / (computeLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const readableColours = new Map<string, string>();

/** Lightens or darkens a `#RRGGBB` colour just enough to reach `minContrast` on `background`. */
export function ensureContrast(colour: string, background: string, minContrast: number): string {
  const cacheKey = colour + background + minContrast;
  const cachedColour = readableColours.get(cacheKey);
  if (cachedColour) return cachedColour;
  const targetChannel = computeLuminance(background) < 0.18 ? 255 : 0;
  let result = colour;
  for (let step = 1; step <= 20 && computeContrast(result, background) < minContrast; step += 1) {
    const channels = parseChannels(colour).map((channel) =>
      Math.round(channel + ((targetChannel - channel) * step) / 20),
    );
    result = `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
  }
  readableColours.set(cacheKey, result);
  return result;
}

export function getColourName(colour: string): string {
  return Object.entries(SCHEMA_COLOURS).find(([, value]) => value === colour.toUpperCase())?.[0] ?? colour;
}
