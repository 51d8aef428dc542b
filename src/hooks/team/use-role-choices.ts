import { useTranslation } from 'react-i18next';

import type { Role } from '@/api/generated';
import type { Choice } from '@/components/ui/choice-row';
import { ROLES } from '@/lib/team/member-form';

export function useRoleChoices(): Choice<Role>[] {
  const { t } = useTranslation();
  return ROLES.map((role) => ({
    value: role,
    label: t(`team.roles.${role}`),
    subtitle: t(`team.roleHints.${role}`),
  }));
}
