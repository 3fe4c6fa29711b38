import { estimateRetirement } from '../../domain/retirement/estimateRetirement';
import { rules } from '../../test/retirement/referenceCases';
import { describeCountdown, describeRule, describeSimulation } from './describeEstimate';

it.each([
  ['2029-04-25', 'Faltam 2 anos e 3 meses'],
  ['2029-01-08', 'Faltam 2 anos'],
  ['2027-01-11', 'Falta 1 dia'],
])('counts down to %s', (eligibleDate, expectedText) => {
  expect(describeCountdown('2027-01-10', eligibleDate)).toBe(expectedText);
});

it.each([
  ['2030-05-10', 'Com simulação: 8 meses mais cedo'],
  ['2031-01-10', 'Com simulação: a data não muda'],
  ['2031-01-11', 'Com simulação: 1 dia mais tarde'],
])('words a simulation that moves 2031-01-10 to %s', (simulatedDate, expectedText) => {
  expect(describeSimulation('2031-01-10', simulatedDate).effect).toBe(expectedText);
});

it.each([
  ['general', 'Pede 62 anos de idade e 15 anos de contribuição.'],
  [
    'points',
    'Para quem já contribuía em 13/11/2019, pede 30 anos de contribuição e 100 pontos na soma da idade com o tempo de contribuição.',
  ],
  [
    'toll_100',
    'Para quem já contribuía em 13/11/2019, pede 57 anos de idade, 30 anos de contribuição e mais 100% do tempo que faltava naquela data.',
  ],
  ['toll_50', 'É só para quem tinha mais de 28 anos de contribuição em 13/11/2019.'],
])('explains the rule %s', (code, expectedText) => {
  const { estimates } = estimateRetirement({
    today: '2027-01-10',
    sex: 'female',
    birthDate: '1967-01-10',
    periods: [{ startDate: '2014-01-11', endDate: null }],
    rules: rules.filter((rule) => rule.code === code),
  });

  expect(estimates.map(describeRule)).toEqual([expectedText]);
});
