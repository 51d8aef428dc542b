import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CorrectionRead } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { useMembership } from '@/hooks/account/use-membership';
import { createCorrectionPrefill } from '@/lib/corrections/prefill';

/** Replaces the screen with a new correction that has the values of the rejected `correction`. */
export function ResendFooter({ correction }: { correction: CorrectionRead }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useMembership().organisation;
  const prefill = createCorrectionPrefill(correction, timeZone);
  if (prefill === null) {
    return null;
  }
  const shiftId = correction.shiftId ?? undefined;
  return (
    <ScreenFooter>
      <Button
        label={t('requests.form.resend')}
        onPress={() => {
          navigation.dispatch(StackActions.replace('CorrectionForm', { shiftId, prefill }));
        }}
      />
    </ScreenFooter>
  );
}
