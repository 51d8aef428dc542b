import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CorrectionSentNotice } from '@/components/clock/correction-sent-notice';
import { PunchLines } from '@/components/clock/punch-lines';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { useActiveCorrections } from '@/hooks/corrections/use-corrections';
import { useRefusedPunches } from '@/hooks/corrections/use-refused-punches';
import { includesPunch } from '@/lib/corrections/punch-coverage';
import { groupPunchesByShift, type PunchGroup } from '@/lib/timesheet/punch-groups';
import { deleteQueuedPunch } from '@/stores/punch-queue';

function RefusedShiftNotice({ punches }: { punches: PunchGroup }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  // The first refusal causes the others, so its message is the one that explains them.
  const [{ kind, localId, refusalMessage }] = punches;
  const correction = useActiveCorrections().find((candidate) =>
    punches.some((punch) => includesPunch(candidate, punch)),
  );

  function dismissPunches(): void {
    void Promise.all(punches.map((punch) => deleteQueuedPunch(punch.localId)));
  }

  if (correction) {
    return (
      <CorrectionSentNotice
        correctionId={correction.id}
        actions={[{ label: t('clock.refused.dismiss'), onPress: dismissPunches }]}
      >
        <PunchLines punches={punches} tone="info" />
      </CorrectionSentNotice>
    );
  }
  const quantity = punches.length === 1 ? 'single' : 'several';
  return (
    <>
      <Notice
        tone="danger"
        icon="error"
        title={t(quantity === 'single' ? `clock.refused.${kind}` : 'clock.refused.several.title')}
        message={refusalMessage}
        isAnnounced
        actions={[
          {
            label: t('corrections.request'),
            onPress: () => {
              navigation.navigate('CorrectionForm', { refusedPunchId: localId });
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
        <PunchLines punches={punches} tone="danger" />
      </Notice>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => {
          setIsConfirming(false);
        }}
        title={t(`clock.refused.${quantity}.dismissTitle`)}
        message={t('clock.refused.dismissMessage')}
        confirmLabel={t(`clock.refused.${quantity}.dismissConfirm`)}
        isDestructive
        onConfirm={dismissPunches}
      />
    </>
  );
}

/** One notice for each shift that has punches which the server refused. */
export function RefusedPunches(): ReactElement[] {
  return groupPunchesByShift(useRefusedPunches()).map((punches) => (
    <RefusedShiftNotice key={punches[0].localId} punches={punches} />
  ));
}
