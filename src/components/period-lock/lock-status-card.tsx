import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnlockSheet } from '@/components/period-lock/unlock-sheet';
import { Button } from '@/components/ui/button';
import { HeroCard } from '@/components/ui/hero-card';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

export function LockStatusCard({ lockedThrough }: { lockedThrough: string | null }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [isUnlocking, setIsUnlocking] = useState(false);
  const explanation = <Text variant="paragraph">{t('periodLock.explanation')}</Text>;

  if (lockedThrough === null) {
    return (
      <HeroCard className="gap-1">
        <Text variant="title">{t('periodLock.notLocked')}</Text>
        {explanation}
      </HeroCard>
    );
  }
  return (
    <>
      <HeroCard className="gap-1">
        <Text variant="overline">{t('periodLock.lockedThrough')}</Text>
        <Text variant="title">{formatDate(lockedThrough, 'medium')}</Text>
        {explanation}
        <Button
          label={t('periodLock.unlock.open')}
          icon="unlock"
          variant="inverse"
          size="pill"
          className="mt-2 self-start"
          onPress={() => {
            setIsUnlocking(true);
          }}
        />
      </HeroCard>
      <UnlockSheet
        lockedThrough={lockedThrough}
        isOpen={isUnlocking}
        onClose={() => {
          setIsUnlocking(false);
        }}
      />
    </>
  );
}
