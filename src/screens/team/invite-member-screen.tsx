import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getRefusal } from '@/api/errors';
import { showFieldErrors } from '@/api/field-errors';
import { getPagedItems } from '@/api/paging';
import { SitesField } from '@/components/team/sites-field';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { SelectField } from '@/components/ui/select-field';
import { showToast } from '@/components/ui/toast';
import { MAX_SHORT_TEXT_LENGTH } from '@/constants/text-limits';
import { useMembership } from '@/hooks/account/use-membership';
import { useSites } from '@/hooks/sites/use-sites';
import { useInviteMember } from '@/hooks/team/use-invite-member';
import { useRoleChoices } from '@/hooks/team/use-role-choices';
import {
  createInvitationSchema,
  EMPTY_INVITATION,
  MAX_EMAIL_LENGTH,
  MAX_EMPLOYEE_NUMBER_LENGTH,
} from '@/lib/team/member-form';

export function InviteMemberScreen(): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useMembership().member.role === 'admin';
  const roleChoices = useRoleChoices();
  const invitation = useInviteMember();
  const sites = getPagedItems(useSites().data);
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(createInvitationSchema(t)),
    values: { ...EMPTY_INVITATION, sites: sites.length === 1 ? sites : [] },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { isDirty } = useFormState({ control });

  const sendInvitation = handleSubmit((invitee) => {
    invitation.mutate(invitee, {
      onSuccess: () => {
        showToast(t('team.invite.sent', { email: invitee.email }));
      },
      onError: (error) => {
        showFieldErrors(error, setError);
      },
    });
  });

  return (
    <FormScreen
      title={t('team.invite.title')}
      backIcon="close"
      error={getRefusal(invitation.error)?.fields?.email ? null : invitation.error}
      submit={{
        label: t('team.invite.send'),
        icon: 'send',
        isBusy: invitation.isPending,
        onPress: () => void sendInvitation(),
      }}
    >
      <FormTextField
        control={control}
        name="email"
        label={t('team.invite.email')}
        hint={t('team.invite.emailHint')}
        icon="mail"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        maxLength={MAX_EMAIL_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => {
          setFocus('name');
        }}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('team.invite.name')}
        icon="person"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="sites"
        render={({ field }) => <SitesField sites={field.value} onChange={field.onChange} />}
      />
      {isAdmin && (
        <Controller
          control={control}
          name="role"
          render={({ field }) => (
            <SelectField
              label={t('team.fields.role')}
              icon="role"
              choices={roleChoices}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <FormTextField
        control={control}
        name="employeeNumber"
        label={t('team.invite.employeeNumber')}
        hint={t('team.fields.employeeNumberHint')}
        icon="idCard"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_EMPLOYEE_NUMBER_LENGTH}
        returnKeyType="done"
      />
      <DiscardGuard hasUnsavedChanges={isDirty} isSaved={invitation.isSuccess} />
    </FormScreen>
  );
}
