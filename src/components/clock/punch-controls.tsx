import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useTapLock } from '@/hooks/clock/use-tap-lock';
import type { LocalShift } from '@/lib/clock/local-shifts';
import type { PunchIntent } from '@/stores/punch-recording';

interface PunchControlsProps {
  state: LocalShift['state'];
  onPunch: (kind: PunchIntent['kind'], breakPaid: boolean | null) => void;
}

export function PunchControls({ state, onPunch }: PunchControlsProps): ReactElement {
  const { t } = useTranslation();
  const [breakType, setBreakType] = useState<'unpaid' | 'paid'>('unpaid');
  const { isLocked, lockControls } = useTapLock(state);

  function createPressHandler(kind: PunchIntent['kind']): () => void {
    return () => {
      if (!isLocked) {
        lockControls();
        onPunch(kind, kind === 'break_start' ? breakType === 'paid' : null);
      }
    };
  }

  return (
    <View pointerEvents={isLocked ? 'none' : 'auto'} className="gap-3">
      {state === 'closed' && (
        <Button
          size="large"
          icon="play"
          label={t('clock.punch.in')}
          onPress={createPressHandler('in')}
        />
      )}
      {state === 'open' && (
        <>
          <Button
            size="large"
            variant="inverse"
            icon="stop"
            label={t('clock.punch.out')}
            onPress={createPressHandler('out')}
          />
          <View className="flex-row flex-wrap gap-2">
            <Button
              size="small"
              variant="secondary"
              icon="break"
              className="grow-[8]"
              label={t('clock.punch.break_start')}
              onPress={createPressHandler('break_start')}
            />
            <SegmentedControl
              className="grow"
              label={t('clock.break.type')}
              value={breakType}
              onChange={setBreakType}
              options={[
                { value: 'unpaid', label: t('clock.break.unpaid') },
                { value: 'paid', label: t('clock.break.paid') },
              ]}
            />
          </View>
        </>
      )}
      {state === 'on_break' && (
        <>
          <Button
            size="large"
            icon="play"
            label={t('clock.punch.break_end')}
            onPress={createPressHandler('break_end')}
          />
          <Button
            size="small"
            variant="secondary"
            icon="stop"
            label={t('clock.punch.out')}
            onPress={createPressHandler('out')}
          />
        </>
      )}
    </View>
  );
}
