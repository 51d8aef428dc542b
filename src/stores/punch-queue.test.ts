import AsyncStorage from '@react-native-async-storage/async-storage';

import { loadPunchQueue, usePunchQueue } from '@/stores/punch-queue';

// Phones hold punches in this format. Every later release must load this exact text.
const VERSION_1_PUNCH = `{"version":1,"email":"maya@example.com","sequence":1,"localId":"a","kind":"in",
  "siteId":"site-1","siteName":"Riverside Depot","breakPaid":null,"deviceAt":"2027-01-07T08:00:00.000Z",
  "uptimeMs":5000,"fix":{"lat":40.4,"lon":-3.7,"accuracyM":10},"mocked":false,"wifiName":null,
  "onWifi":false,"refusalMessage":null}`;

afterEach(() => AsyncStorage.clear());

test('a version 1 punch loads whole', async () => {
  await AsyncStorage.setItem('punch:a', VERSION_1_PUNCH);

  await loadPunchQueue('maya@example.com');

  expect(usePunchQueue.getState().punches).toEqual([JSON.parse(VERSION_1_PUNCH)]);
});

test('an unreadable value does not hide the other punches', async () => {
  await AsyncStorage.multiSet([
    ['punch:a', VERSION_1_PUNCH],
    ['punch:b', '{"version":'],
  ]);

  await loadPunchQueue('maya@example.com');

  expect(usePunchQueue.getState().punches).toMatchObject([{ localId: 'a' }]);
});
