function relativeLuminance(hex: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const level = parseInt(hex.substring(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (level > 0.04045 ? ((level + 0.055) / 1.055) ** 2.4 : level / 12.92);
  }, 0);
}

/** The WCAG contrast of two #RRGGBB colours, from 1 to 21. */
export function contrast(a: string, b: string): number {
  const ratio = (relativeLuminance(a) + 0.05) / (relativeLuminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}
