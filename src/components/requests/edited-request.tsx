import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormPlaceholder } from '@/components/ui/form-placeholder';
import { useRequest } from '@/hooks/requests/use-request';
import type { OwnRequestKind, RequestOfKind } from '@/lib/requests/own-request';

interface EditedRequestProps<Kind extends OwnRequestKind> {
  kind: Kind;
  requestId: string;
  renderForm: (request: RequestOfKind<Kind>) => ReactElement;
}

/** Loads a request and then shows its form. */
export function EditedRequest<Kind extends OwnRequestKind>({
  kind,
  requestId,
  renderForm,
}: EditedRequestProps<Kind>): ReactElement {
  const { t } = useTranslation();
  const query = useRequest(kind, requestId);
  // A form reads its values once, so it waits while a saved copy is being refreshed.
  const isRefreshing = query.isFetching && !query.isFetchedAfterMount;
  if (query.data !== undefined && !isRefreshing) {
    return renderForm(query.data);
  }
  const titleKey: `requests.${OwnRequestKind}.editTitle` = `requests.${kind}.editTitle`;
  return <FormPlaceholder title={t(titleKey)} query={query} />;
}
