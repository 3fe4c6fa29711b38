import { buildBenefit, buildCredit } from '../../../dev/memoryApi/statementData';
import { listMonths } from '../../domain/statements/references';
import { html } from './html';
import { buildPaymentsPdf } from './paymentsPdf';

const ISSUANCE = {
  holder: { fullName: 'Helena Duarte', socialName: null, cpf: '11144477735' },
  issueDate: '2027-01-10',
  dataDate: '2027-01-10',
};

function buildPayments(first: string) {
  const benefit = buildBenefit();
  const range = { first, last: '2026-12' };
  return { benefit, range, entries: listMonths(range).map((month) => buildCredit(benefit, month)) };
}

it('escapes an interpolated string', () => {
  expect(html`<p>${'<b>"A" & B</b>'}</p>`.markup).toBe(
    '<p>&#60;b&#62;&#34;A&#34; &#38; B&#60;/b&#62;</p>',
  );
});

it('embeds nested markup and omits absent values', () => {
  expect(html`<p>${[html`<b>A</b>`, null, false]}</p>`.markup).toBe('<p><b>A</b></p>');
});

it('names the file after the statement, its period and the benefit', () => {
  const { fileName } = buildPaymentsPdf(ISSUANCE, buildPayments('2026-07'));

  expect(fileName).toBe('Extrato-de-pagamentos-2026-07-a-2026-12-1872045513.pdf');
});

it.each(['Helena Duarte', '111.444.777-35', 'jul. a dez. de 2026', '10/01/2027', '14.508,00'])(
  'states %s',
  (expectedText) => {
    expect(buildPaymentsPdf(ISSUANCE, buildPayments('2026-07')).html).toContain(expectedText);
  },
);

it('gives each page of a ten-year statement its own table header', () => {
  const pdfDocument = buildPaymentsPdf(ISSUANCE, buildPayments('2017-01'));

  expect(pdfDocument.html.match(/<thead>/g)).toHaveLength(8);
});

it('dates data that was fetched on an earlier day', () => {
  const issuance = { ...ISSUANCE, dataDate: '2027-01-03' };

  const pdfDocument = buildPaymentsPdf(issuance, buildPayments('2026-07'));

  expect(pdfDocument.html).toContain('Dados consultados em 03/01/2027.');
});
