import { settledBy, type Setting, type Settings } from './collections';

/** What a device says about where it is. A browser gives only the region. */
export interface DeviceLocale {
  regionCode?: string | null;
  currencyCode?: string | null;
  measurementSystem?: string | null;
}

const MILE_REGIONS = ['US', 'GB', 'LR', 'MM'];

const SHARED_CURRENCIES: Record<string, string> = {
  EUR: 'AD AT AX BE BG BL CY DE EE ES FI FR GF GP GR HR IE IT LT LU LV MC ME MF MQ MT NL PM PT RE SI SK SM VA XK YT',
  USD: 'AS BQ EC FM GU MH MP PR PW SV TC TL US VG VI',
  XOF: 'BF BJ CI GW ML NE SN TG',
  XAF: 'CF CG CM GA GQ TD',
  XCD: 'AG AI DM GD KN LC MS VC',
  XCG: 'CW SX',
  XPF: 'NC PF WF',
  GBP: 'GG IM JE',
  AUD: 'KI NR TV',
  DKK: 'FO GL',
  CHF: 'LI',
  ILS: 'PS',
};

// ISO 4217 starts a country's own currency with that country's code.
const NATIONAL_CURRENCIES = `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BRL
  BSD BTN BWP BYN BZD CAD CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB FJD FKP
  GBP GEL GHS GIP GMD GNF GTQ GYD HKD HNL HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR
  KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN
  MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR
  SDG SEK SGD SHP SLE SOS SRD SSP STN SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX UYU UZS
  VES VND VUV WST YER ZAR ZMW ZWG`.split(/\s+/);

/** The currencies that Settings offers. */
export const CURRENCIES = [
  ...new Set([...NATIONAL_CURRENCIES, ...Object.keys(SHARED_CURRENCIES)]),
].sort();

function currencyOf(region: string): string | undefined {
  const shared = Object.entries(SHARED_CURRENCIES).find(([, regions]) =>
    regions.split(' ').includes(region)
  );
  return shared?.[0] ?? NATIONAL_CURRENCIES.find((code) => code.slice(0, 2) === region);
}

/** The person's own choices over the locale's defaults, which are never stored. */
export function resolveSettings(chosen: Setting[], locale: DeviceLocale): Settings {
  const region = locale.regionCode?.toUpperCase() ?? '';
  const usesMiles = locale.measurementSystem
    ? locale.measurementSystem !== 'metric'
    : MILE_REGIONS.includes(region);
  return {
    diets: [],
    currency: locale.currencyCode ?? currencyOf(region) ?? 'USD',
    units: usesMiles ? 'imperial' : 'metric',
    notifications: true,
    ...settledBy(chosen),
  };
}
