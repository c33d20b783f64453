import { nameKeys } from './names';

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

const COUNTRY_NICKNAMES: Record<string, string> = {
  GB: 'UK,Great Britain,England,Scotland,Wales,Northern Ireland',
  US: 'USA,America',
};

// Town names repeat so often in the United States that people name the state, not the country.
const US_STATES = new Map(
  `AL Alabama,AK Alaska,AZ Arizona,AR Arkansas,CA California,CO Colorado,CT Connecticut,
  DE Delaware,FL Florida,GA Georgia,HI Hawaii,ID Idaho,IL Illinois,IN Indiana,IA Iowa,KS Kansas,
  KY Kentucky,LA Louisiana,ME Maine,MD Maryland,MA Massachusetts,MI Michigan,MN Minnesota,
  MS Mississippi,MO Missouri,MT Montana,NE Nebraska,NV Nevada,NH New Hampshire,NJ New Jersey,
  NM New Mexico,NY New York,NC North Carolina,ND North Dakota,OH Ohio,OK Oklahoma,OR Oregon,
  PA Pennsylvania,RI Rhode Island,SC South Carolina,SD South Dakota,TN Tennessee,TX Texas,UT Utah,
  VT Vermont,VA Virginia,WA Washington,WV West Virginia,WI Wisconsin,WY Wyoming`
    .split(/,\s*/)
    .map((state) => [state.slice(0, 2), state.slice(3)])
);

export function countryName(code: string): string {
  return code && (countryNames.of(code) ?? code);
}

/** The keys of every name that a country, and a state of it, may be typed by. */
export function regionKeys(country: string, state = ''): string[] {
  const stateName = country === 'US' ? US_STATES.get(state) : '';
  const names = [countryName(country), country, COUNTRY_NICKNAMES[country], state, stateName];
  return nameKeys(names.join(',')).filter(Boolean);
}

/** Whether each typed part is one of the keys or, from three letters on, the start of one. */
export function isWithin(keys: readonly string[], typedParts: readonly string[]): boolean {
  return typedParts.every((part) =>
    keys.some((key) => key === part || (part.length > 2 && key.startsWith(part)))
  );
}
