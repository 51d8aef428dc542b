import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PunchRead, ShiftDetail } from '@/api/generated';
import { PunchReview } from '@/components/timesheet/punch-review';
import { PunchStep } from '@/components/timesheet/punch-step';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { getPunchStatus } from '@/lib/timesheet/shift-status';

const MIN_SHOWN_SYNC_DELAY_MIN = 5;

interface StoredPunchStepProps {
  punch: PunchRead;
  shift: ShiftDetail;
  isOwn: boolean;
  isLast: boolean;
}

export function StoredPunchStep({
  punch,
  shift,
  isOwn,
  isLast,
}: StoredPunchStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormat();
  const { method, wifiName, distanceM, accuracyM, syncDelayMin } = punch;
  const isFlagged = punch.verdict === 'flagged';

  function describeEvidence(): string {
    if (method === 'wifi') {
      return wifiName === null
        ? t('timesheet.punch.networkAddress')
        : t('timesheet.punch.wifi', { name: wifiName });
    }
    if (distanceM === null) {
      return '';
    }
    const distance = t('timesheet.punch.distance', { distance: formatDistance(distanceM) });
    return isFlagged && accuracyM !== null
      ? `${distance} (±${formatDistance(accuracyM)})`
      : distance;
  }

  /** Gives the delay in its largest whole unit. */
  function formatSyncDelay(): string {
    const hours = Math.floor(syncDelayMin / 60);
    return hours >= 48
      ? t('timesheet.punch.delayDays', { count: Math.floor(hours / 24) })
      : formatDuration(hours > 0 ? hours * 60 : syncDelayMin);
  }

  const notes = [
    punch.siteId !== shift.siteId && t('timesheet.punch.otherSite', { name: punch.siteName }),
    ...(isFlagged ? [] : punch.reasons),
    syncDelayMin >= MIN_SHOWN_SYNC_DELAY_MIN &&
      t('timesheet.punch.syncDelay', { duration: formatSyncDelay() }),
  ].filter((note) => note !== false);

  return (
    <PunchStep
      punch={punch}
      shiftDate={shift.date}
      isLast={isLast}
      status={getPunchStatus(punch)}
      title={method === 'system' ? t('timesheet.punch.system') : undefined}
      evidence={describeEvidence()}
    >
      {notes.map((note) => (
        <Text key={note} variant="caption" color="secondary">
          {note}
        </Text>
      ))}
      {isFlagged && <PunchReview punch={punch} isOwn={isOwn} isCorrected={shift.corrected} />}
    </PunchStep>
  );
}
