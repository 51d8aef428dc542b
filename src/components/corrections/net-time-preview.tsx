import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getRefusal } from '@/api/errors';
import type { GetCorrectionDurationData } from '@/api/generated';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useCorrectionDuration } from '@/hooks/corrections/use-correction-duration';
import { useFormat } from '@/hooks/use-format';

interface NetTimePreviewProps {
  span: GetCorrectionDurationData['query'];
  unpaidBreakMin: number;
  paidBreakMin: number;
  /** The error that the form shows already, which the preview does not repeat. */
  submitError: unknown;
}

/** The net time that the form's values give, or why they give none. Absent while offline. */
export function NetTimePreview({
  span,
  unpaidBreakMin,
  paidBreakMin,
  submitError,
}: NetTimePreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { data: duration, error } = useCorrectionDuration(span);
  if (error) {
    const refusal = getRefusal(error);
    return refusal && refusal.code !== getRefusal(submitError)?.code ? (
      <ErrorNotice error={error} />
    ) : null;
  }
  if (duration && unpaidBreakMin + paidBreakMin > duration.elapsedMin) {
    return (
      <Notice tone="danger" icon="error" title={t('corrections.form.breaksTooLong')} isAnnounced />
    );
  }
  return (
    <View
      accessible
      className="min-h-12 flex-row flex-wrap items-center justify-between gap-x-3 rounded-field bg-control px-4 py-3"
    >
      <Text variant="paragraph">{t('corrections.comparison.net')}</Text>
      {duration && (
        <Text variant="strong">{formatDuration(duration.elapsedMin - unpaidBreakMin)}</Text>
      )}
    </View>
  );
}
