import { parseCode } from '@/lib/auth/sign-in-code';

test.each([
  ['012', '012'],
  ['123 456', '123456'],
  ['123456 is your code. It works for 10 minutes.', '123456'],
  ['١٢٣٤٥٦', '123456'],
  ['no digits', ''],
])('parseCode reads %p as %p', (text, expectedCode) => {
  expect(parseCode(text)).toBe(expectedCode);
});
