import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface FilterPillProps {
  label: string;
  onRemove: () => void;
}

export function FilterPill({ label, onRemove }: FilterPillProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Pressable
      role="button"
      aria-label={t('approvals.filter.remove', { label })}
      onPress={onRemove}
      className="min-h-11 max-w-full flex-row items-center gap-2 self-start rounded-panel bg-foreground px-4 py-2 active:opacity-70"
    >
      <Icon name="close" color="card" />
      <Text variant="rowTitle" color="card" className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
