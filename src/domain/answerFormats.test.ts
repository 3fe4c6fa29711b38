import { formatAnswer, maskTypedMonth, normalizeAnswer } from './answerFormats';

it.each([
  ['plain', ' Maria \n d’Ávila\u200e ', 'Maria d’Ávila'],
  ['multiline', ' Linha um\r\nLinha dois ', 'Linha um\nLinha dois'],
  ['cpf', '\u202a012.345.678–90\u202c', '01234567890'],
  ['money', 'R$\u00a01.234,56', '1234.56'],
  ['money', '1.234', '1234.00'],
  ['money', '1234.5', '1234.50'],
  ['money', '0', '0.00'],
  ['integer', '04', '4'],
  ['month', '3/2026', '2026-03'],
  ['month', '032026', '2026-03'],
  ['benefit_number', '012.345.678-9', '0123456789'],
  ['bank_code', '1', '001'],
  ['bank_branch', '123', '0123'],
  ['bank_branch', '123-4', '0123-4'],
  ['bank_branch', '1234x', '1234-X'],
  ['bank_account', '12.345–x', '12345-X'],
] as const)('normalizes the %s %j', (format, text, expected) => {
  expect(normalizeAnswer(text, format)).toBe(expected);
});

it.each([
  ['032026', '03/2026'],
  ['32026', '3/2026'],
  ['1/2026', '1/2026'],
  ['12', '12'],
])('masks the typed month %j', (text, expected) => {
  expect(maskTypedMonth(text)).toBe(expected);
});

it.each([
  ['date', '2026-12-18', '18/12/2026'],
  ['month', '2026-03', '03/2026'],
  ['money', '1234.50', 'R$\u00a01.234,50'],
  ['cpf', '01234567890', '012.345.678-90'],
  ['benefit_number', '0123456789', '012.345.678-9'],
] as const)('formats the %s %j', (format, value, expected) => {
  expect(formatAnswer(value, format)).toBe(expected);
});
