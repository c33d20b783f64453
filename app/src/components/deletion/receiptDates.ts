import { formatDate } from '~/utils/formatDate';

export const dayOf = (instant: string): string =>
  formatDate(instant, { day: 'numeric', month: 'long', year: 'numeric' });

export const timeOf = (instant: string): string =>
  formatDate(instant, { hour: 'numeric', minute: '2-digit', second: '2-digit' });
