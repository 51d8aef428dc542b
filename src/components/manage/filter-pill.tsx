import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

interface FilterPillProps {
  label: string;
  onRemove: () => void;
}

export function FilterPill({ label, onRemove }: FilterPillProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Button
      label={label}
      accessibilityLabel={t('approvals.filter.remove', { label })}
      icon="close"
      variant="inverse"
      size="pill"
      className="max-w-full self-start"
      onPress={onRemove}
    />
  );
}
