import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApprovalStatus } from '@/api/generated';
import { Chip } from '@/components/ui/chip';
import { STATUS_STYLES } from '@/constants/request-styles';

export function StatusChip({ status }: { status: ApprovalStatus }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`requests.status.${status}`)} tone={STATUS_STYLES[status].tone} />;
}
