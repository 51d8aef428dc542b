import { screen, userEvent } from '@testing-library/react-native';

import type { MemberRead } from '@/api/generated';
import { buildPage } from '@test/builders/page';
import { buildMemberDetail } from '@test/builders/team';
import type { ApiRequest } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';

function renderFormerMembers(members: MemberRead[]) {
  const routes = {
    'GET /members': ({ query }: ApiRequest) => buildPage(query.status === 'removed' ? members : []),
  };
  return renderScreen('FormerMembers', undefined, { role: 'manager', routes });
}

test('a removed member can be opened', async () => {
  const member = buildMemberDetail({ name: 'Tomás Ribeiro', status: 'removed' });
  const { navigation } = await renderFormerMembers([member]);

  await pressButton(/Tomás Ribeiro/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'MemberDetail',
    params: { memberId: member.id },
  });
});

test('an empty list says that nobody has left', async () => {
  await renderFormerMembers([]);

  expect(await screen.findByText('Nobody has left')).toBeOnTheScreen();
});

test('an empty list has no search field', async () => {
  await renderFormerMembers([]);
  await screen.findByText('Nobody has left');

  expect(screen.queryByLabelText('Search people')).not.toBeOnTheScreen();
});

test('a search without a match suggests another search', async () => {
  const { api } = await renderFormerMembers([buildMemberDetail({ status: 'removed' })]);
  const searchField = await screen.findByLabelText('Search people');
  api.setRoutes({ 'GET /members': buildPage([]) });

  await userEvent.paste(searchField, 'Zoe');

  expect(await screen.findByText('Try another name or e-\u2060mail address.')).toBeOnTheScreen();
});
