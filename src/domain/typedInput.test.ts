import { formatCpf, isValidCpf, redactCpf } from './cpf';
import { formatInstant, parseTypedDate } from './dates';
import { formatMoney, sumMoney } from './money';
import { countCharacters, matchesSearch } from './text';

describe('CPF', () => {
  it.each([' 111.444.777-35 ', '111 444 777 35', '111.444.777–35', '\u202a11144477735\u202c'])(
    'reads %j as one number',
    (text) => {
      expect(formatCpf(text)).toBe('111.444.777-35');
    },
  );

  it('accepts a leading zero', () => {
    expect(isValidCpf('012.345.678-90')).toBe(true);
  });

  it.each(['111.111.111-11', '111.444.777-36', '111.444.777-45', '111.444.777-3'])(
    'refuses %s',
    (text) => {
      expect(isValidCpf(text)).toBe(false);
    },
  );

  it('is redacted to its middle digits', () => {
    expect(redactCpf('11144477735')).toBe('•••.444.777-••');
  });
});

describe('date', () => {
  it.each(['1/3/1966', '01031966', '01/03/1966', ' 01-03-1966 ', '1.3.1966'])(
    'reads %j as 1 March 1966',
    (text) => {
      expect(parseTypedDate(text)).toEqual({ date: '1966-03-01' });
    },
  );

  it('reports a day that the month lacks', () => {
    expect(parseTypedDate('31/02/1966')).toEqual({ error: 'nonexistent' });
  });

  it('does not guess the century of a two-digit year', () => {
    expect(parseTypedDate('01/03/66')).toEqual({ error: 'incomplete' });
  });

  it('of an instant is the date in Brasília', () => {
    expect(formatInstant('2027-01-01T01:30:00Z')).toBe('31/12/2026');
  });
});

describe('money', () => {
  it('groups thousands with dots', () => {
    expect(formatMoney('1234567.89')).toBe('R$\u00a01.234.567,89');
  });

  it('adds without binary rounding', () => {
    expect(formatMoney(sumMoney(['0.10', '0.20']))).toBe('R$\u00a00,30');
  });
});

describe('text', () => {
  it('matches a search without accents or hyphens', () => {
    expect(matchesSearch('auxilio doenca', ['Auxílio-doença'])).toBe(true);
  });

  it('does not match when one word is absent', () => {
    expect(matchesSearch('auxilio acidente', ['Auxílio-doença'])).toBe(false);
  });

  it('counts an emoji as one character', () => {
    expect(countCharacters(' ok 👍 ')).toBe(4);
  });
});
