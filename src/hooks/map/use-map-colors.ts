import type { Palette } from '@/constants/colors';
import { MAP_COLORS } from '@/constants/map-colors';
import { useColors } from '@/hooks/use-colors';

export function useMapColors(): Palette & typeof MAP_COLORS.light {
  const colors = useColors();
  return { ...colors, ...MAP_COLORS[colors.scheme] };
}
