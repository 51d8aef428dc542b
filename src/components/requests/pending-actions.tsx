import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { useOpenRequestForm } from '@/hooks/requests/use-open-request-form';
import { useRequestSummary } from '@/hooks/requests/use-request-summary';
import type { OwnRequest } from '@/lib/requests/own-request';

interface PendingActionsProps {
  request: OwnRequest;
  size: 'small' | 'regular';
  onWithdraw: (requestId: string) => void;
}

export function PendingActions({ request, size, onWithdraw }: PendingActionsProps): ReactElement {
  const { t } = useTranslation();
  const openForm = useOpenRequestForm();
  const { title: name } = useRequestSummary(request);
  return (
    <ButtonRow>
      <Button
        label={t('requests.edit')}
        accessibilityLabel={t('requests.editNamed', { name })}
        variant="secondary"
        size={size}
        onPress={() => {
          openForm(request.kind, request.id);
        }}
      />
      <Button
        label={t('requests.withdrawal.action')}
        accessibilityLabel={t('requests.withdrawal.actionNamed', { name })}
        variant="secondary"
        size={size}
        onPress={() => {
          onWithdraw(request.id);
        }}
      />
    </ButtonRow>
  );
}
