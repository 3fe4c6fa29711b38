import { buildFormField } from '../../../../dev/memoryApi/catalogue';
import type { TextFormField } from '../../../services/api/generated';
import { findAnswerError } from './findAnswerError';

function buildField(definition: Partial<TextFormField>): TextFormField {
  return buildFormField({ type: 'text', ...definition }) as TextFormField;
}

it.each([
  ['cpf', '111.111.111-11', 'CPF inválido. Confira os números.'],
  ['money', '1,234.56', 'Digite o valor em reais. Exemplo: 1.518,00.'],
  ['money', '-5,00', 'Digite o valor em reais. Exemplo: 1.518,00.'],
  ['month', '13/2026', 'Digite o mês e o ano. Exemplo: 03/2026.'],
  ['month', '12/2099', 'O mês não pode ser depois do atual.'],
  ['benefit_number', '123456789', 'O número do benefício tem 10 números.'],
  ['bank_code', 'Caixa', 'Digite os 3 números do banco. Exemplo: 104.'],
  ['bank_account', '12X45-6', 'Digite a conta com o dígito. Exemplo: 12345-6.'],
  ['plain', '\u200e', 'Preencha este campo.'],
] as const)('refuses the %s %j', (format, text, expected) => {
  expect(findAnswerError(buildField({ format }), text)).toBe(expected);
});

it('names the limits of an integer', () => {
  const field = buildField({ format: 'integer', minValue: 1, maxValue: 30 });

  expect(findAnswerError(field, '31')).toBe('Digite um número de 1 a 30.');
});

it('measures the canonical form against minLength', () => {
  const field = buildField({ minLength: 4 });

  expect(findAnswerError(field, 'a    b')).toBe('Escreva pelo menos 4 caracteres.');
});

it('accepts an amount as people type it', () => {
  expect(findAnswerError(buildField({ format: 'money' }), 'r$ 1.518')).toBeUndefined();
});
