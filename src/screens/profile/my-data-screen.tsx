import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FactRow } from '@/components/profile/fact-row';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { useDownloadMyData } from '@/hooks/profile/use-download-my-data';

export function MyDataScreen(): ReactElement {
  const { t } = useTranslation();
  const download = useDownloadMyData();

  return (
    <StackScreen title={t('profile.myData.title')}>
      <ScrollBody>
        <EmptyState
          icon="download"
          title={t('profile.myData.headline')}
          message={t('profile.myData.message')}
        />
        <RowGroup>
          <FactRow
            icon="table"
            tone="info"
            title={t('profile.myData.records.title')}
            body={t('profile.myData.records.body')}
          />
          <FactRow
            icon="receipt"
            tone="leave"
            title={t('profile.myData.files.title')}
            body={t('profile.myData.files.body')}
          />
        </RowGroup>
      </ScrollBody>
      <ScreenFooter>
        {download.isError && (
          <Notice tone="danger" icon="error" title={t('profile.myData.failed')} isAnnounced />
        )}
        <Button
          icon="download"
          label={t('profile.myData.download')}
          isBusy={download.isPending}
          onPress={download.mutate}
        />
      </ScreenFooter>
    </StackScreen>
  );
}
