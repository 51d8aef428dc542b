import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SiteCreate, SiteRead } from '@/api/generated';
import {
  createSiteFormSchema,
  getSiteFormValues,
  type SiteFormValues,
} from '@/lib/sites/site-form';

export type SiteFormApi = UseFormReturn<SiteFormValues, unknown, SiteCreate>;

interface SiteFormState {
  form: SiteFormApi;
  isDirty: boolean;
  /** The version of the site that the edits started from. */
  baseSite?: SiteRead;
}

/** The form follows refetches of `site` until the manager edits it. */
export function useSiteForm(site?: SiteRead, defaultMemberIds?: string[]): SiteFormState {
  const { t } = useTranslation();
  const [baseSite, setBaseSite] = useState(site);
  const form = useForm({
    values: getSiteFormValues(baseSite, defaultMemberIds),
    resolver: zodResolver(createSiteFormSchema(t)),
  });
  const { isDirty } = useFormState({ control: form.control });
  if (site !== baseSite && !isDirty) {
    setBaseSite(site);
  }
  return { form, isDirty, baseSite };
}
