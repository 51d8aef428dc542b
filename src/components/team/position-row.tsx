import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LivePositionRead } from '@/api/generated';
import { Initials } from '@/components/ui/initials';
import { ListRow } from '@/components/ui/list-row';
import { useFormat } from '@/hooks/use-format';
import { isPositionStale } from '@/lib/team/position-age';

interface PositionRowProps {
  position: LivePositionRead;
  nowMs: number;
  onSelect: (memberId: string) => void;
}

export function PositionRow({ position, nowMs, onSelect }: PositionRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormat();

  return (
    <ListRow
      title={position.memberName}
      subtitle={t('team.liveMap.updated', { age: formatAge(position.at, nowMs) })}
      leading={<Initials name={position.memberName} />}
      chip={
        isPositionStale(position.at, nowMs)
          ? { label: t('team.liveMap.stale'), tone: 'warning' }
          : { label: t('team.liveMap.fresh'), tone: 'success' }
      }
      onPress={() => {
        onSelect(position.memberId);
      }}
    />
  );
}
