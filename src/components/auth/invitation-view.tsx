import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { HeroScreen } from '@/components/auth/hero-screen';
import { InvitationList, type InvitationListProps } from '@/components/auth/invitation-list';
import { OWN_NAME_FIELD_PROPS } from '@/components/auth/own-name-field-props';
import { SignOutButton } from '@/components/auth/sign-out-button';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { useAcceptInvitation } from '@/hooks/auth/use-accept-invitation';
import { createOwnNameSchema } from '@/lib/auth/name-schemas';

export function InvitationView(props: InvitationListProps): ReactElement {
  const { invitations, selectedInvitation } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const acceptance = useAcceptInvitation(selectedInvitation);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: createOwnNameSchema(t) })),
    defaultValues: { name: selectedInvitation.name ?? '' },
  });
  const submitForm = handleSubmit((values) => acceptance.mutate(values));

  return (
    <HeroScreen
      title={
        invitations.length > 1
          ? t('auth.join.chooseTitle')
          : t('auth.join.title', { organisation: selectedInvitation.organisationName })
      }
      message={t('auth.join.message')}
    >
      <InvitationList {...props} />
      <FormTextField
        {...OWN_NAME_FIELD_PROPS}
        control={control}
        name="name"
        label={t('auth.yourName')}
        onSubmitEditing={() => submitForm()}
        className="pb-2"
      />
      <Button label={t('auth.join.submit')} isBusy={acceptance.isPending} onPress={submitForm} />
      <Button
        label={t('auth.welcome.createOrganisation')}
        variant="secondary"
        onPress={() => navigation.navigate('CreateOrganisation')}
      />
      <SignOutButton />
    </HeroScreen>
  );
}
