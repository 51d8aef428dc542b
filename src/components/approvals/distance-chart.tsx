import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RecentPunch } from '@/api/generated';
import { DistanceDot } from '@/components/approvals/distance-dot';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { computeDotHeights, findLabelledPunch, ZONE_HEIGHT } from '@/lib/approvals/distance-chart';
import { joinDetails } from '@/lib/details';

const MAX_LABEL_FONT_SCALE = 1.3;

interface DistanceChartProps {
  punches: readonly RecentPunch[];
  /** Highlights the punch with this id, if there is one. */
  itemId: string;
}

export function DistanceChart({ punches, itemId }: DistanceChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const heights = computeDotHeights(punches);
  const currentPunch = punches.find(({ id }) => id === itemId);
  const labelledPunch = findLabelledPunch(punches, itemId);
  const flaggedCount = punches.filter(({ verdict }) => verdict === 'flagged').length;
  const [radiusM, otherRadiusM] = new Set(punches.map((punch) => punch.radiusM));

  const title = t('approvals.chart.title', { count: punches.length });
  const zone =
    radiusM === undefined || otherRadiusM !== undefined
      ? t('approvals.chart.mixedZones')
      : t('approvals.chart.zone', { radius: formatDistance(radiusM) });
  const flaggedSummary =
    flaggedCount === 0
      ? t('approvals.chart.noneFlagged')
      : t('approvals.chart.flagged', { flaggedCount });
  const describeDistance = ({ distanceM }: RecentPunch): string =>
    distanceM === null ? t('approvals.chart.noDistance') : formatDistance(distanceM);
  const distances = punches.map(describeDistance).join(t('approvals.chart.separator'));

  return (
    <View
      accessible
      role="img"
      aria-label={t('approvals.chart.description', { title, distances, zone, flaggedSummary })}
      className="gap-1"
    >
      <View className="flex-row items-end justify-end px-1" style={{ minHeight: ZONE_HEIGHT }}>
        <View
          className="absolute bottom-0 end-0 start-0 rounded-lg bg-accent/30"
          style={{ height: ZONE_HEIGHT }}
        />
        {punches.map((punch, index) => (
          <View key={punch.id} className="w-[10%] items-center">
            {punch === labelledPunch && (
              <View className="w-24 items-center">
                <Text
                  variant="chip"
                  color={punch.verdict === 'flagged' ? 'warning' : 'success'}
                  maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                >
                  {describeDistance(punch)}
                </Text>
              </View>
            )}
            <DistanceDot
              punch={punch}
              height={heights[index] ?? 0}
              isCurrent={punch === currentPunch}
            />
          </View>
        ))}
      </View>
      <View className="flex-row gap-2">
        <Text
          variant="caption"
          color="secondary"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          className="flex-1"
        >
          {joinDetails(title, zone)}
        </Text>
        <Text variant="caption" color="secondary" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
          {currentPunch ? t('approvals.chart.thisOne') : flaggedSummary}
        </Text>
      </View>
    </View>
  );
}
