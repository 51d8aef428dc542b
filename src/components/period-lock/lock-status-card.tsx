import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnlockSheet } from '@/components/period-lock/unlock-sheet';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { HeroCard } from '@/components/ui/hero-card';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

export function LockStatusCard({ lockedThrough }: { lockedThrough: string | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
        <View className="mt-2">
          <ButtonRow>
            <Button
              label={t('exports.title')}
              icon="share"
              variant="inverse"
              size="pill"
              onPress={() => {
                navigation.navigate('Export', { lastDate: lockedThrough }, { pop: true });
              }}
            />
            <Button
              label={t('periodLock.unlock.open')}
              icon="unlock"
              variant="outline"
              size="pill"
              onPress={() => {
                setIsUnlocking(true);
              }}
            />
          </ButtonRow>
        </View>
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
