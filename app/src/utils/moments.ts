import { formatDate } from './formatDate';

/** "6 Jan 2027". */
export const dateOf = (moment: string | number): string =>
  formatDate(moment, { day: 'numeric', month: 'short', year: 'numeric' });

/** "6 Jan, 18:30". */
export const dayAndTimeOf = (moment: string | number): string =>
  formatDate(moment, { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' });
