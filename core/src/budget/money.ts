// Amounts are stored as plain decimals that name no currency, so that changing the currency only
// relabels them. Sums are taken in whole thousandths, the finest unit that any currency has.
const FINEST = 1000;

/** How one person reads and writes money. */
export interface MoneyStyle {
  currency: string;
  /** A language tag, such as `de-CH`. */
  locale: string;
  /** The device's own, which can differ from its language's. */
  decimalSeparator: string;
}

export const thousandths = (amount: number): number => Math.round(amount * FINEST);

export const isExact = (amount: number): boolean => thousandths(amount) / FINEST === amount;

export function sumOf(amounts: number[]): number {
  return amounts.reduce((sum, amount) => sum + thousandths(amount), 0) / FINEST;
}

const formats = new Map<string, Intl.NumberFormat>();

// Making a format costs a hundred times as much as using one.
function formatFor({ currency, locale }: MoneyStyle, decimals?: number): Intl.NumberFormat {
  const key = `${locale} ${currency} ${decimals}`;
  const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
  const format =
    formats.get(key) ??
    new Intl.NumberFormat(locale, { style: 'currency', currency, ...(decimals ? digits : {}) });
  formats.set(key, format);
  return format;
}

function decimalsOf(style: MoneyStyle): number {
  return formatFor(style).resolvedOptions().maximumFractionDigits ?? 2;
}

const decimalsIn = (amount: number): number => String(amount).split('.')[1]?.length ?? 0;

/** In the currency's own decimals, or more if the amount was entered in a currency with more. */
export function formatMoney(amount: number, style: MoneyStyle): string {
  const needed = decimalsIn(amount);
  return formatFor(style, needed > decimalsOf(style) ? Math.max(needed, 2) : undefined).format(
    amount
  );
}

/** The amount as a field starts with it: no symbol or grouping, and read back as the same. */
export function amountText(amount: number, style: MoneyStyle): string {
  const decimals = Number.isInteger(amount) ? 0 : Math.max(decimalsIn(amount), decimalsOf(style));
  return amount.toFixed(decimals).replace('.', style.decimalSeparator);
}

// The zeros of the Arabic, Persian, Devanagari, Bengali, Thai and Burmese digits.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

function plainDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200e\u200f\u061c]/g, '')
    .replace(/[\u0660-\u1049]/g, (character) => {
      const code = character.charCodeAt(0);
      const zero = ZEROS.find((start) => code >= start && code < start + 10);
      if (zero) return String(code - zero);
      return { '٫': '.', '٬': "'" }[character] ?? character;
    })
    .toLowerCase();
}

/** What is written beside an amount: "£", "US$", "kr". */
export function currencyName(style: MoneyStyle): string {
  return formatMoney(0, style)
    .replace(/\p{Nd}([.,٫]\p{Nd}+)?|[\u200e\u200f\u061c]/gu, '')
    .trim();
}

/** The text without a currency's sign, or this currency's code or local name such as "kr". */
function withoutCurrency(text: string, style: MoneyStyle): string {
  const localName = plainDigits(currencyName(style));
  const typed = plainDigits(text).trim();
  for (const name of [style.currency.toLowerCase(), localName, localName.replace(/\.$/, '')]) {
    if (typed.startsWith(name)) return typed.slice(name.length).trim();
    if (typed.endsWith(name)) return typed.slice(0, -name.length).trim();
  }
  return typed.replace(/^\p{Sc}|\p{Sc}$/u, '').trim();
}

// These have decimals on paper, but no coin for them (CLDR's cash digits).
const PAID_IN_WHOLE_UNITS = /AMD|COP|CRC|CZK|GYD|HUF|IDR|MNT|MUR|NOK|PKR|RSD|SEK|TWD|TZS|UZS/;

/** The whole part and the decimals. Only "1,250" and its like depend on the device and currency. */
function split(number: string, style: MoneyStyle): [whole: string, decimals: string] {
  const [, whole = number, mark = '', tail = ''] = /^(.*)([.,])(\d*)$/.exec(number) ?? [];
  const eitherWay = /^[1-9]\d{0,2}$/.test(whole) && tail.length === 3;
  const hasDecimals = decimalsOf(style) > 0 && !PAID_IN_WHOLE_UNITS.test(style.currency);
  const isDecimalMark = hasDecimals && mark === plainDigits(style.decimalSeparator);
  const groups = whole.includes(mark) || (eitherWay && !isDecimalMark);
  return groups ? [number, ''] : [whole, tail];
}

// Thousands, or the lakhs and crores of South Asia, with one kind of mark throughout.
const GROUPED = /^\d*$|^[1-9]\d{0,2}([.,' ])(\d{3}\1)*\d{3}$|^[1-9]\d?(,\d{2})+,\d{3}$/;
const MAX_TYPED_LENGTH = 40;

export type ReadAmount = { amount: number; problem?: never } | { amount?: never; problem: string };

/** An amount as people type it, or what is wrong with it. */
export function readAmount(text: string, style: MoneyStyle): ReadAmount {
  const example = amountText(decimalsOf(style) > 0 ? 4.5 : 9000, style);
  if (text.length > MAX_TYPED_LENGTH) return { problem: 'That is too long for an amount.' };
  const number = withoutCurrency(text, style).replace(/[’‘]/g, "'").replace(/\s+/g, ' ');
  if (number === '') return { problem: 'Enter an amount.' };
  if (/^[-−–(]/.test(number)) return { problem: 'Enter an amount above 0.' };
  if (!/^[\d.,' ]+$/.test(number) || !/\d/.test(number)) {
    return { problem: `Use digits, such as ${example}.` };
  }

  const [whole, typedDecimals] = split(number, style);
  if (!GROUPED.test(whole)) {
    return {
      problem: `The separators can be read in more than one way. Write it like ${example}.`,
    };
  }
  const decimals = typedDecimals.replace(/0+$/, '');
  const allowed = decimalsOf(style);
  if (decimals.length > allowed) {
    const rule = allowed === 0 ? 'no decimals' : `at most ${allowed} decimals`;
    return { problem: `Amounts in ${style.currency} have ${rule}.` };
  }
  const amount = Number(`0${whole.replace(/\D/g, '')}.${decimals}`);
  return amount > 0 ? { amount } : { problem: 'Enter an amount above 0.' };
}
