import { formatCep, formatPhone, isValidCep, parsePhone } from './contact';

it.each([
  ['+55 (55) 99123-4567', '55991234567'],
  ['055991234567', '55991234567'],
  ['55991234567', '55991234567'],
  ['5531991234567', '31991234567'],
  ['0 21 31 99123 4567', '31991234567'],
  ['\u202a+55 31 99123\u20114567\u202c', '31991234567'],
  ['(31) 3212-3456', '3132123456'],
])('parses the phone %j', (text, expected) => {
  expect(parsePhone(text)).toBe(expected);
});

it.each(['99123-4567', '(31) 9123-4567', '+55 99123-4567', '+1 415 555 2671', '319912345678'])(
  'refuses the phone %j',
  (text) => {
    expect(parsePhone(text)).toBeUndefined();
  },
);

it.each([
  ['31991234567', '(31) 99123-4567'],
  ['3132123456', '(31) 3212-3456'],
  ['+55 (55) 99123-4567', '(55) 99123-4567'],
  ['055991234567', '(55) 99123-4567'],
  ['5531991234567', '(31) 99123-4567'],
])('masks %j typed one key at a time', (keys, expected) => {
  const text = Array.from(keys).reduce((typedText, key) => formatPhone(typedText + key), '');

  expect(text).toBe(expected);
});

it('masks a pasted CEP and keeps its leading zero', () => {
  expect(formatCep(' 01.310-100 ')).toBe('01310-100');
});

it('refuses a CEP of 7 digits', () => {
  expect(isValidCep('30130-01')).toBe(false);
});
