import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useFormat } from '@/hooks/use-format';

export function DeletionNotice({ purgeAt }: { purgeAt: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, getDate } = useFormat();
  const navigation = useNavigation();

  return (
    <Notice
      tone="warning"
      icon="removePerson"
      title={t('team.member.deletionTitle')}
      message={t('team.member.deletionMessage', { date: formatDate(getDate(purgeAt)) })}
      actions={[
        {
          label: t('team.menu.export'),
          onPress: () => {
            navigation.navigate('Export');
          },
        },
      ]}
    />
  );
}
