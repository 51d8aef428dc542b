import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPagedItems } from '@/api/paging';
import { LiveMap } from '@/components/team/live-map';
import { PositionRow } from '@/components/team/position-row';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupLabel } from '@/components/ui/group-label';
import { QueryList } from '@/components/ui/query-list';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/skeleton';
import { StackScreen } from '@/components/ui/stack-screen';
import { useLivePositions } from '@/hooks/team/use-live-positions';
import { useNow } from '@/hooks/use-now';
import { SECOND_MS } from '@/lib/durations';

const AGE_UPDATE_INTERVAL_MS = 30 * SECOND_MS;

export function LiveMapScreen(): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow(AGE_UPDATE_INTERVAL_MS);
  const query = useLivePositions();
  const [selectedMemberId, setSelectedMemberId] = useState<string | null>(null);
  const positions = getPagedItems(query.data);
  const count = positions.length;

  return (
    <StackScreen title={t('team.liveMap.title')}>
      {count > 0 && (
        <LiveMap
          positions={positions}
          nowMs={nowMs}
          selectedMemberId={selectedMemberId}
          onSelect={setSelectedMemberId}
        />
      )}
      <QueryList
        query={query}
        items={positions}
        isGrouped
        getKey={(position) => position.memberId}
        renderItem={(position) => (
          <PositionRow position={position} nowMs={nowMs} onSelect={setSelectedMemberId} />
        )}
        header={
          count > 0 && (
            <GroupLabel>
              {query.hasNextPage
                ? t('team.liveMap.partialCount', { loadedCount: count })
                : t('team.liveMap.sharingCount', { count })}
            </GroupLabel>
          )
        }
        skeleton={
          <>
            <SkeletonBlock className="aspect-square rounded-hero" />
            <SkeletonRows rowCount={3} isGrouped />
          </>
        }
        empty={
          <EmptyState
            icon="liveLocation"
            title={t('team.liveMap.empty.title')}
            message={t('team.liveMap.empty.message')}
          />
        }
      />
    </StackScreen>
  );
}
