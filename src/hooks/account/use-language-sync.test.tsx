import { buildMe } from '@test/builders/account';
import { advanceTime, renderComponent } from '@test/render';

import { MemberServices } from '@/components/shell/member-services';

test("the app's language replaces another one on the server", async () => {
  const { api } = await renderComponent(<MemberServices />, {
    me: buildMe({ language: 'ar' }),
    routes: { 'PATCH /me': buildMe({ language: 'en' }) },
  });

  await advanceTime(1);

  expect(api.getRequests('PATCH /me').map(({ body }) => body)).toEqual([{ language: 'en' }]);
});
