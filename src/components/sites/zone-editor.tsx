import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RadiusSlider } from '@/components/sites/radius-slider';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { SHADOWS } from '@/constants/colors';
import type { SiteFormApi } from '@/hooks/sites/use-site-form';
import { useAdapters } from '@/hooks/use-adapters';
import { useFormat } from '@/hooks/use-format';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { computeDistanceM } from '@/lib/geo';

/** The caption covers the bottom of the map. */
const MAP_INSETS = { top: 0, bottom: 12 };

function FloatingCaption({ children }: { children: string }): ReactElement {
  return (
    <View className="pointer-events-none absolute bottom-2.5 end-2.5 start-2.5 flex-row">
      <View
        style={SHADOWS.floating}
        className="shrink rounded-field border border-border bg-card px-3 py-1.5"
      >
        <Text variant="chip">{children}</Text>
      </View>
    </View>
  );
}

export function ZoneEditor({ form }: { form: SiteFormApi }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { ZoneMap } = useAdapters().map;
  const isLargeText = useIsLargeText();
  const { control } = form;
  const { value: centre, onChange: setCentre } = useController({ control, name: 'centre' }).field;
  const { value: radiusM, onChange: setRadiusM } = useController({
    control,
    name: 'radiusM',
  }).field;
  const addressCentre = useWatch({ control, name: 'addressCentre' });
  const movedM = centre && addressCentre ? Math.round(computeDistanceM(addressCentre, centre)) : 0;

  function getCaption(): string {
    if (!centre) {
      return t('sites.zone.noCentre');
    }
    return movedM > 0
      ? t('sites.zone.pinMoved', { distance: formatDistance(movedM) })
      : t('sites.zone.hint');
  }

  return (
    <View className="overflow-hidden rounded-card bg-card">
      <View className="h-48">
        <ZoneMap
          centre={centre}
          radiusM={radiusM}
          insets={MAP_INSETS}
          onCentreChange={setCentre}
          accessibilityLabel={t('sites.zone.map', { radius: formatDistance(radiusM) })}
        />
        {!isLargeText && <FloatingCaption>{getCaption()}</FloatingCaption>}
        {movedM > 0 && (
          <View className="absolute end-2.5 top-2.5 rounded-full border border-border">
            <IconButton
              icon="history"
              variant="floating"
              label={t('sites.zone.resetPin')}
              onPress={() => {
                setCentre(addressCentre);
              }}
            />
          </View>
        )}
      </View>
      {isLargeText && (
        <Text variant="caption" color="secondary" className="px-4 pt-3">
          {getCaption()}
        </Text>
      )}
      <RadiusSlider radiusM={radiusM} onChange={setRadiusM} />
    </View>
  );
}
