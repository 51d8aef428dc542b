import { MAP_COLORS, type MapColors } from '@/constants/map-colors';
import { useColors } from '@/hooks/use-colors';

export function useMapColors(): MapColors {
  return MAP_COLORS[useColors().scheme];
}
