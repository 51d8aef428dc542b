import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RecentPunch } from '@/api/generated';
import { DistanceDot } from '@/components/approvals/distance-dot';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { computeDotHeights, findLabelledPunch, ZONE_HEIGHT } from '@/lib/approvals/distance-chart';
import { joinDetails } from '@/lib/details';
import { preventWrap } from '@/lib/line-breaks';

/** The server sends at most this many punches. Fewer take the last columns. */
const COLUMN_COUNT = 10;
const COLUMN_WIDTH = `${100 / COLUMN_COUNT}%` as const;

interface DistanceChartProps {
  punches: readonly RecentPunch[];
  /** Highlights the punch with this id, if there is one. */
  itemId: string;
}

interface DotLabelProps {
  punch: RecentPunch;
  columnIndex: number;
  text: string;
}

/** Lies over its column. The spacers keep a label that is wider than a column inside the chart. */
function DotLabel({ punch, columnIndex, text }: DotLabelProps): ReactElement {
  return (
    <View className="flex-row">
      <View style={{ flexGrow: columnIndex }} />
      <Text
        variant="chip"
        color={punch.verdict === 'flagged' ? 'warning' : 'success'}
        className="text-center"
        style={{ minWidth: COLUMN_WIDTH }}
      >
        {text}
      </Text>
      <View style={{ flexGrow: COLUMN_COUNT - 1 - columnIndex }} />
    </View>
  );
}

export function DistanceChart({ punches, itemId }: DistanceChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const isLargeText = useIsLargeText();
  const heights = computeDotHeights(punches);
  const currentPunch = punches.find(({ id }) => id === itemId);
  const isSummaryInline = isLargeText && !currentPunch;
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
    >
      {labelledPunch && (
        <DotLabel
          punch={labelledPunch}
          columnIndex={COLUMN_COUNT - punches.length + punches.indexOf(labelledPunch)}
          text={describeDistance(labelledPunch)}
        />
      )}
      <View className="flex-row justify-end" style={{ minHeight: ZONE_HEIGHT }}>
        <View
          className="absolute bottom-0 end-0 start-0 rounded-lg bg-accent/30"
          style={{ height: ZONE_HEIGHT }}
        />
        {punches.map((punch, index) => (
          <View key={punch.id} className="items-center justify-end" style={{ width: COLUMN_WIDTH }}>
            {punch === labelledPunch && <View className="w-px grow bg-secondary/50" />}
            <DistanceDot
              punch={punch}
              height={heights[index] ?? 0}
              isCurrent={punch === currentPunch}
            />
          </View>
        ))}
      </View>
      <View className={isLargeText ? 'flex-col-reverse pt-1' : 'flex-row gap-3 pt-1'}>
        <Text variant="caption" color="secondary" className="shrink">
          {joinDetails(title, preventWrap(zone), isSummaryInline && preventWrap(flaggedSummary))}
        </Text>
        {!isSummaryInline && (
          <View className="ms-auto">
            <Text variant="caption" color="secondary">
              {currentPunch ? t('approvals.chart.thisOne') : flaggedSummary}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}
