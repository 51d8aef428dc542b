import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PunchKind } from '@/api/generated';
import { PUNCH_ICONS } from '@/components/clock/punch-icons';
import { Button, type ButtonProps } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import type { LocalShift } from '@/lib/clock/local-shifts';

const MAIN_PUNCH_KINDS = { closed: 'in', open: 'out', on_break: 'break_end' } as const;

export interface PunchControlsProps {
  state: LocalShift['state'];
  isLocked: boolean;
  onPunch: (kind: PunchKind, breakPaid: boolean | null) => void;
}

interface PunchButtonProps
  extends Omit<PunchControlsProps, 'state'>, Pick<ButtonProps, 'size' | 'variant' | 'className'> {
  kind: PunchKind;
  breakPaid?: boolean;
}

function PunchButton({
  kind,
  breakPaid,
  isLocked,
  onPunch,
  className,
  ...buttonProps
}: PunchButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View pointerEvents={isLocked ? 'none' : 'auto'} className={className}>
      <Button
        {...buttonProps}
        label={t(`clock.punch.${kind}`)}
        icon={PUNCH_ICONS[kind]}
        onPress={() => {
          onPunch(kind, breakPaid ?? null);
        }}
      />
    </View>
  );
}

export function MainPunchButton({ state, ...punchProps }: PunchControlsProps): ReactElement {
  const kind = MAIN_PUNCH_KINDS[state];
  return (
    <PunchButton
      kind={kind}
      size="large"
      variant={kind === 'out' ? 'inverse' : 'primary'}
      {...punchProps}
    />
  );
}

/** Starts a break while on the clock, and clocks out during one. */
export function SecondaryPunchControls({
  state,
  ...punchProps
}: PunchControlsProps): ReactElement | null {
  const { t } = useTranslation();
  const [breakType, setBreakType] = useState<'unpaid' | 'paid'>('unpaid');
  const isLargeText = useIsLargeText();
  if (state === 'closed') {
    return null;
  }
  if (state === 'on_break') {
    return <PunchButton kind="out" size="small" variant="secondary" {...punchProps} />;
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      <PunchButton
        kind="break_start"
        breakPaid={breakType === 'paid'}
        size="small"
        variant="secondary"
        className="grow"
        {...punchProps}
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
  );
}
