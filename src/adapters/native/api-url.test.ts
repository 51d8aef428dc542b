import { parseApiUrl } from '@/adapters/native/api-url';

test('a trailing slash is dropped', () => {
  expect(parseApiUrl('https://time.example.com/', false)).toBe('https://time.example.com');
});

test('a development build accepts http', () => {
  expect(parseApiUrl('http://localhost:8000', true)).toBe('http://localhost:8000');
});

test.each(['http://time.example.com', 'time.example.com', 'https://', '', undefined])(
  'a release build refuses %p',
  (value) => {
    expect(() => parseApiUrl(value, false)).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
  },
);
