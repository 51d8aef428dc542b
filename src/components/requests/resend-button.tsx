import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { FORM_ROUTES } from '@/hooks/requests/use-open-request-form';
import type { OwnRequest } from '@/lib/requests/own-request';

/** Opens a new request with the values of the rejected `request`. */
export function ResendButton({ request }: { request: OwnRequest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  // The form replaces this screen: returning to the rejection would look like a failed send.
  function openForm(): void {
    navigation.dispatch(StackActions.replace(FORM_ROUTES[request.kind], { requestId: request.id }));
  }

  return <Button label={t('requests.form.resend')} onPress={openForm} />;
}
