import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { PunchRead } from '@/api/generated';
import { SubjectHeading } from '@/components/approvals/subject-heading';
import { Icon } from '@/components/ui/icon';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/details';

export function PunchSubject({ punch }: { punch: PunchRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  return (
    <Pressable
      role="button"
      accessibilityHint={t('approvals.openShift')}
      onPress={() => {
        navigation.navigate('ShiftDetail', { shiftId: punch.shiftId });
      }}
      className="min-h-11 flex-row items-center gap-2 active:opacity-60"
    >
      <SubjectHeading
        title={punch.reasons.join('\n')}
        subtitle={joinDetails(formatDateTime(punch.at), punch.siteName)}
      />
      <Icon name="chevronEnd" color="secondary" />
    </Pressable>
  );
}
