import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { priceSigns } from '../places/place';
import { limitFormSchema } from './forms';
import { amountText, currencyName, formatMoney, readAmount, sumOf } from './money';

const style = (locale: string, currency: string) => ({
  locale,
  currency,
  decimalSeparator: new Intl.NumberFormat(locale).formatToParts(1.5)[1]!.value,
});
const us = style('en-US', 'USD');
const germany = style('de-DE', 'EUR');
const korea = style('ko-KR', 'KRW');

describe('reading a typed amount', () => {
  it.each([
    ['4,50', 4.5],
    ['4.50', 4.5],
    ['€4.50', 4.5],
    [' 4,50 € ', 4.5],
    ['4,5', 4.5],
    ['.5', 0.5],
    ['4.', 4],
    ['0,250', 0.25],
    ['1 250,00', 1250],
    ['1\u202f250,00', 1250],
    ["1'250.00", 1250],
    ['1’250.00', 1250],
    ['1.250,00', 1250],
    ['1,250.00', 1250],
    ['1,250,000', 1_250_000],
    ['1,25,000.50', 125_000.5],
    ['１２．５', 12.5],
    ['٤٫٥٠', 4.5],
  ])('reads %s as %d in any locale', (text, amount) => {
    expect(readAmount(text, us)).toEqual({ amount });
    expect(readAmount(text, germany)).toEqual({ amount });
  });

  it('reads 1,250 and 1.250 as the device does', () => {
    expect(readAmount('1,250', us).amount).toBe(1250);
    expect(readAmount('1,250', germany).amount).toBe(1.25);
    expect(readAmount('1.250', us).amount).toBe(1.25);
    expect(readAmount('1.250', germany).amount).toBe(1250);
  });

  it('takes the currency’s code or local name', () => {
    expect(readAmount('usd 12', us).amount).toBe(12);
    expect(readAmount('45 kr', style('da-DK', 'DKK')).amount).toBe(45);
    expect(readAmount('R$ 4,50', style('pt-BR', 'BRL')).amount).toBe(4.5);
  });

  it.each([
    ['', 'Enter an amount.'],
    ['0', 'Enter an amount above 0.'],
    ['0,00', 'Enter an amount above 0.'],
    ['-5', 'Enter an amount above 0.'],
    ['-$5', 'Enter an amount above 0.'],
    ['lunch', 'Use digits, such as 4.50.'],
    ['1e3', 'Use digits, such as 4.50.'],
    ['5k', 'Use digits, such as 4.50.'],
    ['4$50', 'Use digits, such as 4.50.'],
    ['4 50', 'more than one way'],
    ['1.2.3', 'more than one way'],
    ['4.505', 'Amounts in USD have at most 2 decimals.'],
    ['9'.repeat(41), 'too long'],
  ])('says what is wrong with “%s”', (text, problem) => {
    expect(readAmount(text, us).problem).toContain(problem);
  });

  it('keeps to the currency’s own decimals', () => {
    expect(readAmount('9000', korea).amount).toBe(9000);
    expect(formatMoney(9000, korea)).toBe('₩9,000');
    expect(readAmount('9000.5', korea).problem).toBe('Amounts in KRW have no decimals.');
    expect(readAmount('1.255', style('en-KW', 'KWD')).amount).toBe(1.255);
  });

  it.each([
    ['2.000', 'en-US', 'JPY', 2000],
    ['2,000', 'de-DE', 'JPY', 2000],
    ['25,000', 'id-ID', 'IDR', 25_000],
    ['25.000', 'en-GB', 'IDR', 25_000],
    ['4,50', 'sv-SE', 'SEK', 4.5],
  ])(
    'reads %s in %s as thousands where %s has no small coins',
    (typed, locale, currency, amount) => {
      expect(readAmount(typed, style(locale, currency)).amount).toBe(amount);
    }
  );

  it('shows price levels in the person’s currency', () => {
    const styles = [
      us,
      germany,
      style('en-GB', 'JPY'),
      style('sv-SE', 'SEK'),
      style('ar-EG', 'GBP'),
    ];
    const levels = styles.map((one) => priceSigns(2, currencyName(one)));
    expect(levels).toEqual(['$$', '€€', '¥¥', 'kr\u00a0kr', '££']);
  });

  it('allows a limit up to 1,000,000', () => {
    const messages = (limit: string) =>
      limitFormSchema(us)
        .safeParse({ limit })
        .error?.issues.map(({ message }) => message);
    expect(limitFormSchema(us).parse({ limit: '1,000,000' })).toEqual({ limit: 1_000_000 });
    expect(messages('1,000,000.01')).toEqual(['The limit can be at most 1,000,000.']);
    expect(messages('abc')).toEqual(['Use digits, such as 4.50.']);
  });

  it('reads back whatever it shows', () => {
    const styles = [
      ...[us, germany, style('fr-FR', 'EUR'), style('de-CH', 'CHF'), style('en-IN', 'INR')],
      ...[style('sv-SE', 'SEK'), style('ar-EG', 'EGP'), style('en-CA', 'USD')],
    ];
    const cents = fc.integer({ min: 1, max: 9_999_999_999 });
    fc.assert(
      fc.property(cents, fc.constantFrom(...styles), (whole, shown) => {
        const amount = whole / 100;
        expect(readAmount(formatMoney(amount, shown), shown)).toEqual({ amount });
        expect(readAmount(amountText(amount, shown), shown)).toEqual({ amount });
      }),
      { seed: 8, numRuns: 500 }
    );
  });
});

describe('sums', () => {
  it('makes 0.10 and 0.20 exactly 0.30', () => {
    expect(sumOf([0.1, 0.2])).toBe(0.3);
    expect(formatMoney(sumOf([0.1, 0.2]), us)).toBe('$0.30');
  });

  it('relabels without converting or rounding when the currency changes', () => {
    expect(formatMoney(4.5, korea)).toBe('₩4.50');
    expect(formatMoney(1.255, us)).toBe('$1.255');
  });
});
