import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestList } from '@/components/requests/request-list';
import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TabScreen } from '@/components/ui/tab-screen';
import { useOpenRequestForm } from '@/hooks/requests/use-open-request-form';
import type { OwnRequestKind } from '@/lib/requests/own-request';

const KINDS: OwnRequestKind[] = ['offsite', 'leave', 'expense'];

export function RequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const openForm = useOpenRequestForm();
  const [kind, setKind] = useState<OwnRequestKind>('offsite');
  return (
    <TabScreen
      title={t('common.tabs.requests')}
      actions={
        <Button
          label={t('requests.new')}
          accessibilityLabel={t(`requests.${kind}.newTitle`)}
          icon="add"
          size="pill"
          onPress={() => {
            openForm(kind);
          }}
        />
      }
      toolbar={
        <SegmentedControl
          label={t('requests.kindLabel')}
          options={KINDS.map((value) => ({ value, label: t(`requests.${value}.tab`) }))}
          value={kind}
          onChange={setKind}
        />
      }
    >
      <RequestList key={kind} kind={kind} />
    </TabScreen>
  );
}
