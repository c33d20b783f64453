/** Hours, and the place whose calendar says which days their `PH` means. */
export interface Reading {
  hours: string;
  address: { country_code: string; state: string };
}

// Asked about any other country, the library prints an error and gives up.
export const COUNTRIES_WITH_HOLIDAYS = new Set(
  `ar at au be bg br by ca ch ci cn cz de dk ee es fi fr ge gg gi gr hr hu ie im it je jp lt lu lv mc
  md mt mx na nf nl no nz pl pm pt ro rs ru se si sj sk sm ua us vn za`.split(/\s+/)
);
const BRITISH_CALENDARS = ['England', 'Scotland', 'Northern Ireland'];
const WEEKDAYS = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];

/**
 * What hours may mean on a weekday (0 is Sunday). Where it is not known whether the day is a
 * public or a school holiday, there is one reading in which it is, and one in which it is not.
 */
export function readingsOn(weekday: number, hours: string, country: string): Reading[] {
  const code = country.toLowerCase();
  const states = code === 'gb' ? BRITISH_CALENDARS : [''];
  const isKnown = code === 'gb' || COUNTRIES_WITH_HOLIDAYS.has(code);
  const unknown = isKnown ? /\b(SH|school ?holidays?)\b/gi : /\b([PS]H|(\w+ )?holidays?)\b/gi;
  // Two days on is neither today nor the evening before.
  const standIns = [weekday, (weekday + 2) % 7].map((day) => WEEKDAYS[day] ?? '');
  const texts = [...new Set(standIns.map((day) => hours.replace(unknown, day)))];
  return (/\bPH\b/i.test(hours) ? states : states.slice(0, 1)).flatMap((state) =>
    texts.map((text) => ({ hours: text, address: { country_code: code, state } }))
  );
}
