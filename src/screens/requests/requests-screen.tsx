import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestList } from '@/components/requests/request-list';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TabScreen } from '@/components/ui/tab-screen';
import { useOpenRequestForm } from '@/hooks/requests/use-open-request-form';
import { useHasShortLines } from '@/hooks/use-has-short-lines';
import type { OwnRequestKind } from '@/lib/requests/own-request';

const KINDS: OwnRequestKind[] = ['offsite', 'leave', 'expense'];

function NewRequestButton({ kind }: { kind: OwnRequestKind }): ReactElement {
  const { t } = useTranslation();
  const openForm = useOpenRequestForm();
  const hasShortLines = useHasShortLines();
  const label = t(`requests.${kind}.newTitle`);

  function openNewForm(): void {
    openForm(kind);
  }

  return hasShortLines ? (
    <IconButton icon="add" variant="accent" label={label} onPress={openNewForm} />
  ) : (
    <Button
      label={t('requests.new')}
      accessibilityLabel={label}
      icon="add"
      size="pill"
      onPress={openNewForm}
    />
  );
}

export function RequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<OwnRequestKind>('offsite');
  return (
    <TabScreen
      title={t('common.tabs.requests')}
      actions={<NewRequestButton kind={kind} />}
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
