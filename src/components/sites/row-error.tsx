import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Text } from '@/components/ui/text';
import type { SiteFormApi } from '@/hooks/sites/use-site-form';
import { useAnnouncement } from '@/hooks/use-announcement';

interface RowErrorProps {
  form: SiteFormApi;
  name: 'wifiNames' | 'networkIps' | 'memberIds';
}

/** Shows the server's refusal of a list under the row that edits the list. */
export function RowError({ form, name }: RowErrorProps): ReactElement | null {
  const { error } = useController({ control: form.control, name }).fieldState;
  useAnnouncement(error?.message);
  return error ? (
    <Text role="alert" variant="label" color="danger" className="pb-3">
      {error.message}
    </Text>
  ) : null;
}
