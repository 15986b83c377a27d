import { useWindowDimensions } from 'react-native';

/** A font size or line height. Phones apply the user's text size by themselves. */
export function textUnits(size: number): number {
  return size;
}

export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
