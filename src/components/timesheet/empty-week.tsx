import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';

/** Smaller than `EmptyState`, so that the links under it stay on screen below the week card. */
export function EmptyWeek({
  isCurrent,
  isOwn,
}: {
  isCurrent: boolean;
  isOwn: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canClockIn = isCurrent && isOwn;
  return (
    <Card className="mb-3 items-center gap-1 py-6">
      <IconTile icon="calendar" isRound />
      <Text role="heading" variant="header" className="pt-2 text-center">
        {t(isCurrent ? 'timesheet.empty.title' : 'timesheet.empty.pastTitle')}
      </Text>
      <Text variant="paragraph" color="secondary" className="text-center">
        {t(canClockIn ? 'timesheet.empty.current' : 'timesheet.empty.other')}
      </Text>
      {canClockIn && (
        <Button
          label={t('timesheet.empty.openClock')}
          variant="secondary"
          size="pill"
          className="mt-2"
          onPress={() => {
            navigation.navigate('Tabs', { screen: 'Clock' }, { pop: true });
          }}
        />
      )}
    </Card>
  );
}
