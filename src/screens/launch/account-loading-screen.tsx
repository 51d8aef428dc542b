import type { ReactElement } from 'react';

import type { QueryState } from '@/api/paging';
import { CentredScreen } from '@/components/shell/centred-screen';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { ZoneRings } from '@/components/ui/zone-rings';

/** Shown when the user is signed in and the device has no saved copy of the account. */
export function AccountLoadingScreen({ query }: { query: QueryState }): ReactElement {
  return (
    <CentredScreen>
      <QueryPlaceholder query={query} skeleton={<ZoneRings icon="inZone" />} />
    </CentredScreen>
  );
}
