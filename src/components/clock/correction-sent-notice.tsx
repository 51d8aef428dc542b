import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';

interface CorrectionSentNoticeProps extends Pick<
  ComponentProps<typeof Notice>,
  'message' | 'actions' | 'children'
> {
  correctionId: string;
}

export function CorrectionSentNotice({
  correctionId,
  actions = [],
  ...noticeProps
}: CorrectionSentNoticeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewAction = {
    label: t('corrections.view'),
    onPress: () => {
      navigation.navigate('CorrectionDetail', { correctionId });
    },
  };
  return (
    <Notice
      tone="info"
      icon="correction"
      title={t('timesheet.status.correctionPending')}
      actions={[viewAction, ...actions]}
      {...noticeProps}
    />
  );
}
