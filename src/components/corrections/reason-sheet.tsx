import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { TextField } from '@/components/ui/text-field';
import { MAX_LONG_TEXT_LENGTH } from '@/constants/text-limits';

interface ReasonSheetProps extends Omit<ComponentProps<typeof ConfirmSheet>, 'onConfirm'> {
  onConfirm: (reason: string) => void;
}

/** Confirms an action that is recorded with a reason. */
export function ReasonSheet({ onConfirm, children, ...props }: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const reason = text.trim();
  return (
    <ConfirmSheet
      {...props}
      onConfirm={() => {
        setWasSubmitted(true);
        if (reason) {
          onConfirm(reason);
        }
      }}
    >
      {children}
      <TextField
        label={t('corrections.form.reason')}
        placeholder={t('corrections.form.reasonPlaceholder')}
        multiline
        maxLength={MAX_LONG_TEXT_LENGTH}
        value={text}
        onChangeText={setText}
        error={wasSubmitted && !reason ? t('corrections.form.reasonRequired') : undefined}
      />
    </ConfirmSheet>
  );
}
