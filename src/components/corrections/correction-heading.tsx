import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CorrectionAction, CorrectionRead } from '@/api/generated';
import { StatusChip } from '@/components/requests/status-chip';
import { CardHeader } from '@/components/ui/card-header';
import { Chip } from '@/components/ui/chip';
import { IconTile } from '@/components/ui/icon-tile';
import type { TileStyle } from '@/constants/request-styles';
import { useFormat } from '@/hooks/use-format';
import { isDirectCorrection } from '@/lib/corrections/direct-correction';
import { joinDetails } from '@/lib/details';

const ACTION_STYLES: Record<CorrectionAction, TileStyle> = {
  edit: { icon: 'correction', tone: 'info' },
  add: { icon: 'add', tone: 'success' },
  void: { icon: 'void', tone: 'danger' },
};

export function CorrectionHeading({ correction }: { correction: CorrectionRead }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const directLabel = t(
    correction.selfCorrected ? 'corrections.selfCorrected' : 'corrections.applied',
  );
  return (
    <CardHeader
      leading={<IconTile {...ACTION_STYLES[correction.action]} />}
      title={t(`corrections.action.${correction.action}`)}
      subtitle={joinDetails(formatDate(correction.date, 'weekdayShort'), correction.siteName)}
      chip={
        isDirectCorrection(correction) ? (
          <Chip label={directLabel} tone="info" />
        ) : (
          <StatusChip status={correction.status} />
        )
      }
    />
  );
}
