import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { LONG_SHIFT_MS } from '@/lib/clock/clock-view';
import type { LocalShift } from '@/lib/clock/local-shifts';
import { MINUTE_MS } from '@/lib/durations';

export function LongShiftNotice({ shift }: { shift: LocalShift }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  if (useNow(MINUTE_MS) - Date.parse(shift.startAt) <= LONG_SHIFT_MS) {
    return null;
  }
  const shiftId = shift.stored?.id;
  const correctionAction = {
    label: t('clock.longShift.action'),
    onPress: () => {
      navigation.navigate('CorrectionForm', { shiftId });
    },
  };
  return (
    <Notice
      tone="warning"
      icon="hourglass"
      title={t('clock.longShift.title')}
      message={t('clock.longShift.message', { start: formatDateTime(shift.startAt) })}
      actions={shiftId ? [correctionAction] : []}
    />
  );
}
