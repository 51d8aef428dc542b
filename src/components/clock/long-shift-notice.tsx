import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CorrectionSentNotice } from '@/components/clock/correction-sent-notice';
import { Notice } from '@/components/ui/notice';
import { useActiveCorrections } from '@/hooks/corrections/use-corrections';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { LONG_SHIFT_MS } from '@/lib/clock/clock-view';
import type { LocalShift } from '@/lib/clock/local-shifts';
import { MINUTE_MS } from '@/lib/durations';

function ForgottenClockOutNotice({ shift }: { shift: LocalShift }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const shiftId = shift.stored?.id;
  const correction = useActiveCorrections().find((candidate) => candidate.shiftId === shiftId);
  if (correction) {
    return (
      <CorrectionSentNotice
        correctionId={correction.id}
        message={t('corrections.form.stillOpenHint')}
      />
    );
  }
  const requestAction = {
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
      actions={shiftId ? [requestAction] : []}
    />
  );
}

export function LongShiftNotice({ shift }: { shift: LocalShift }): ReactElement | null {
  const isLong = useNow(MINUTE_MS) - Date.parse(shift.startAt) > LONG_SHIFT_MS;
  return isLong ? <ForgottenClockOutNotice shift={shift} /> : null;
}
