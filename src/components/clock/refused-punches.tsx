import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/details';
import { deleteQueuedPunch, isUnsent, type QueuedPunch, usePunchQueue } from '@/stores/punch-queue';

function RefusedPunchNotice({ punch }: { punch: QueuedPunch }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Notice
        tone="danger"
        icon="error"
        title={t(`clock.refused.${punch.kind}`)}
        message={punch.refusalMessage}
        isAnnounced
        actions={[
          {
            label: t('clock.refused.requestCorrection'),
            onPress: () => {
              navigation.navigate('CorrectionForm', { refusedPunchId: punch.localId });
            },
          },
          {
            label: t('clock.refused.dismiss'),
            onPress: () => {
              setIsConfirming(true);
            },
          },
        ]}
      >
        <Text variant="label" color="danger">
          {joinDetails(formatDateTime(punch.deviceAt), punch.siteName)}
        </Text>
      </Notice>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => {
          setIsConfirming(false);
        }}
        title={t('clock.refused.dismissTitle')}
        message={t('clock.refused.dismissMessage')}
        confirmLabel={t('clock.refused.dismissConfirm')}
        isDestructive
        onConfirm={() => void deleteQueuedPunch(punch.localId)}
      />
    </>
  );
}

export function RefusedPunches(): ReactElement {
  const punches = usePunchQueue((queue) => queue.punches);
  return (
    <>
      {punches
        .filter((punch) => !isUnsent(punch))
        .map((punch) => (
          <RefusedPunchNotice key={punch.localId} punch={punch} />
        ))}
    </>
  );
}
