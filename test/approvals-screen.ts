import { screen, userEvent } from '@testing-library/react-native';

import type { ApprovalRead } from '@/api/generated';

import { buildPage } from './builders/page';
import type { ApiRoutes } from './fake-api';
import { pressButton } from './interactions';
import { renderScreen } from './render';

export const DECISION_ROUTE = 'POST /requests/{id}/decision';

/** Opens Approvals on a queue of `items`, from which a successful decision removes its item. */
export function renderQueue(items: ApprovalRead[], routes: ApiRoutes = {}) {
  let pendingItems = items;
  return renderScreen(
    'Tabs',
    { screen: 'Manage' },
    {
      role: 'manager',
      routes: {
        'GET /approvals': ({ query }) =>
          buildPage(pendingItems.filter(({ type }) => !query.type || type === query.type)),
        'GET /approvals/count': () => ({ count: pendingItems.length }),
        [DECISION_ROUTE]: ({ path }) => {
          pendingItems = pendingItems.filter(({ id }) => !path.includes(id));
          return null;
        },
        ...routes,
      },
    },
  );
}

export async function rejectWithComment(comment: string) {
  await pressButton(/^Reject:/);
  await userEvent.paste(screen.getByLabelText('Comment'), comment);
  await pressButton('Reject');
}
