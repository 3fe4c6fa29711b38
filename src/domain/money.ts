import Big from 'big.js';

/** Formats a decimal amount as `R$ 1.234,56`, with a no-break space. */
export function formatMoney(amount: string | Big): string {
  const value = new Big(amount).round(2);
  const digits = value
    .abs()
    .toFixed(2)
    .replace('.', ',')
    .replace(/\B(?=(\d{3})+,)/g, '.');
  return `${value.lt(0) ? '−\u00a0' : ''}R$\u00a0${digits}`;
}

export function sumMoney(amounts: string[]): string {
  return amounts.reduce((total, amount) => total.plus(amount), new Big(0)).toFixed(2);
}
