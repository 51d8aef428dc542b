import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PUNCH_ICONS } from '@/components/clock/punch-icons';
import { Button, type ButtonProps } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useTapLock } from '@/hooks/clock/use-tap-lock';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import type { LocalShift } from '@/lib/clock/local-shifts';
import type { PunchIntent } from '@/stores/punch-recording';

interface PunchControlsProps {
  state: LocalShift['state'];
  onPunch: (kind: PunchIntent['kind'], breakPaid: boolean | null) => void;
}

export function PunchControls({ state, onPunch }: PunchControlsProps): ReactElement {
  const { t } = useTranslation();
  const [breakType, setBreakType] = useState<'unpaid' | 'paid'>('unpaid');
  const isLargeText = useIsLargeText();
  const { isLocked, lockControls } = useTapLock(state);

  function getButtonProps(kind: PunchIntent['kind']): ButtonProps {
    return {
      label: t(`clock.punch.${kind}`),
      icon: PUNCH_ICONS[kind],
      onPress: () => {
        if (!isLocked) {
          lockControls();
          onPunch(kind, kind === 'break_start' ? breakType === 'paid' : null);
        }
      },
    };
  }

  return (
    <View pointerEvents={isLocked ? 'none' : 'auto'} className="gap-3">
      {state === 'closed' && <Button size="large" {...getButtonProps('in')} />}
      {state === 'open' && (
        <>
          <Button size="large" variant="inverse" {...getButtonProps('out')} />
          <View className="flex-row flex-wrap gap-2">
            <Button
              size="small"
              variant="secondary"
              className="grow"
              {...getButtonProps('break_start')}
            />
            <SegmentedControl
              // Yoga gives a row of growing children no content width, so it needs a basis.
              className={isLargeText ? 'basis-full' : 'grow basis-[136px]'}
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
          <Button size="large" {...getButtonProps('break_end')} />
          <Button size="small" variant="secondary" {...getButtonProps('out')} />
        </>
      )}
    </View>
  );
}
