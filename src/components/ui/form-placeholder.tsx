import type { ReactElement } from 'react';

import type { QueryState } from '@/api/paging';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { StackScreen, type StackScreenProps } from '@/components/ui/stack-screen';

function FieldsSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock className="mt-6 h-14 rounded-field" />
      <SkeletonBlock className="mt-6 h-14 rounded-field" />
      <SkeletonBlock className="mt-6 h-28 rounded-field" />
    </>
  );
}

interface FormPlaceholderProps extends Pick<StackScreenProps, 'title' | 'backIcon'> {
  query: QueryState;
  skeleton?: ReactElement;
}

/** Replaces a form screen until `query` has the values that the form opens with. */
export function FormPlaceholder({
  query,
  skeleton,
  ...screenProps
}: FormPlaceholderProps): ReactElement {
  return (
    <StackScreen backIcon="close" {...screenProps}>
      <ScrollBody>
        <QueryPlaceholder query={query} skeleton={skeleton ?? <FieldsSkeleton />} />
      </ScrollBody>
    </StackScreen>
  );
}
