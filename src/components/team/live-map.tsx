import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LivePositionRead } from '@/api/generated';
import { PositionMarker } from '@/components/team/position-marker';
import { Button } from '@/components/ui/button';
import { useAdapters } from '@/hooks/use-adapters';

interface LiveMapProps {
  positions: LivePositionRead[];
  nowMs: number;
  selectedMemberId: string | null;
  onSelect: (memberId: string | null) => void;
}

export function LiveMap({
  positions,
  nowMs,
  selectedMemberId,
  onSelect,
}: LiveMapProps): ReactElement {
  const { t } = useTranslation();
  const { MarkerMap } = useAdapters().map;
  // The selected member's position is gone once they clock out.
  const hasSelection = positions.some((position) => position.memberId === selectedMemberId);

  return (
    <View className="mx-5 mb-2 mt-1 h-[45%] overflow-hidden rounded-hero bg-control">
      <MarkerMap
        accessibilityLabel={t('team.liveMap.mapLabel')}
        focusedMarkerId={hasSelection ? selectedMemberId : null}
        onMarkerPress={onSelect}
        markers={positions.map((position) => ({
          id: position.memberId,
          lat: position.lat,
          lon: position.lon,
          view: (
            <PositionMarker
              position={position}
              nowMs={nowMs}
              isSelected={position.memberId === selectedMemberId}
            />
          ),
        }))}
      />
      {hasSelection && (
        <Button
          label={t('team.liveMap.showEveryone')}
          icon="people"
          variant="inverse"
          size="pill"
          className="absolute bottom-3 self-center"
          onPress={() => {
            onSelect(null);
          }}
        />
      )}
    </View>
  );
}
