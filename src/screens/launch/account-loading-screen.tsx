import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { QueryState } from '@/api/paging';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { ZoneRings } from '@/components/ui/zone-rings';

/** Shown when the user is signed in and the device has no saved copy of the account. */
export function AccountLoadingScreen({ query }: { query: QueryState }): ReactElement {
  return (
    <View className="flex-1 justify-center bg-page px-5">
      <QueryPlaceholder query={query} skeleton={<ZoneRings icon="inZone" />} />
    </View>
  );
}
