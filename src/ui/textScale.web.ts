const DEFAULT_FONT_SIZE = 16;

/** In rem, so that the browser's text size applies as a phone's does. */
export function textUnits(size: number): string {
  return `${size / DEFAULT_FONT_SIZE}rem`;
}

const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

export function useTextScale(): number {
  return scale;
}
