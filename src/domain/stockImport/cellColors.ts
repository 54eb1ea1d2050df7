const HEX_BY_COLOR_NAME = new Map(
  Object.entries({
    black: '#000000',
    white: '#ffffff',
    grey: '#808080',
    gray: '#808080',
    silver: '#c0c0c0',
    red: '#d32f2f',
    orange: '#f57c00',
    yellow: '#fbd92d',
    gold: '#d4af37',
    green: '#388e3c',
    blue: '#1976d2',
    purple: '#7b1fa2',
    pink: '#f48fb1',
    brown: '#795548',
    beige: '#e8dcc4',
  }),
);

/** Parses "#1B1B22", "1b1b22ff", "#fff" or the first of a list. Returns #rrggbb or null. */
export function parseHexColor(text: string): string | null {
  const expanded = text.toLowerCase().replace(/^#(\w)(\w)(\w)$/, '$1$1$2$2$3$3');
  const digits = /^#?([0-9a-f]{6})([0-9a-f]{2})?(,|$)/.exec(expanded)?.[1];
  return digits ? `#${digits}` : null;
}

/** Returns a swatch for a name such as "Galaxy Black", or null. */
export function findNamedColor(text: string): string | null {
  const words = text.toLowerCase().split(/[^a-z]+/);
  return words.map(word => HEX_BY_COLOR_NAME.get(word)).find(Boolean) ?? null;
}
