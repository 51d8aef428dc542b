import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import type { RationalePurpose } from '@/hooks/clock/use-location-rationale';

const ROWS = [
  { key: 'when', icon: 'clock', tone: 'info' },
  { key: 'what', icon: 'inZone', tone: 'success' },
  { key: 'never', icon: 'lock', tone: 'leave' },
] as const;

interface LocationRationaleSheetProps {
  isOpen: boolean;
  purpose: RationalePurpose;
  onClose: () => void;
  onContinue: () => void;
}

/** Explains why location is needed, before the system prompt. */
export function LocationRationaleSheet({
  isOpen,
  purpose,
  onClose,
  onContinue,
}: LocationRationaleSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('clock.rationale.title')}
      message={t(`clock.rationale.messages.${purpose}`)}
    >
      <View>
        {ROWS.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`clock.rationale.${key}.title`)}
            subtitle={t(`clock.rationale.${key}.text`)}
          />
        ))}
      </View>
      <Button label={t('clock.rationale.continue')} onPress={onContinue} />
    </Sheet>
  );
}
