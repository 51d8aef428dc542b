import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import { useFormat } from '@/hooks/use-format';
import { findNearestStepIndex, RADIUS_STEPS_M } from '@/lib/sites/radius-steps';

const LAST_STEP_INDEX = RADIUS_STEPS_M.length - 1;

interface RadiusSliderProps {
  radiusM: number;
  onChange: (radiusM: number) => void;
}

export function RadiusSlider({ radiusM, onChange }: RadiusSliderProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const radiusText = useFormat().formatDistance(radiusM);
  const stepIndex = findNearestStepIndex(radiusM);
  return (
    <View className="px-4 pb-1.5 pt-3.5">
      <View aria-hidden className="flex-row items-center gap-3">
        <Text variant="strong" className="flex-1">
          {t('sites.zone.radius')}
        </Text>
        <Text variant="strong" isTabular>
          {radiusText}
        </Text>
      </View>
      <Slider
        aria-label={t('sites.zone.radius')}
        accessibilityLabel={t('sites.zone.radius')}
        aria-valuenow={stepIndex}
        accessibilityValue={{ text: radiusText }}
        style={{ height: 44 }}
        maximumValue={LAST_STEP_INDEX}
        step={1}
        value={stepIndex}
        tapToSeek
        minimumTrackTintColor={colors.foreground}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.foreground}
        onValueChange={(index) => {
          onChange(RADIUS_STEPS_M[Math.round(index)] ?? radiusM);
        }}
      />
    </View>
  );
}
