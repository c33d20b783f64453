import { expenses } from '@meal-decider/core/budget/collections';
import { stringify } from 'csv-stringify';

import type { Subject } from '../../../platform/personal-data';
import { readRecords, settingsOf } from '../../sync/queries';
import { inPlainWords } from './entries';

const COLUMNS = ['Date', 'Amount', 'Currency', 'Category', 'Place', 'Note'];

/** Oldest first. The BOM tells Excel that it is UTF-8, and no cell can start a formula. */
export async function* expensesCsv({ db, userId }: Subject): AsyncIterable<string> {
  const { currency = '' } = await settingsOf(db, userId);
  const rows: [date: string, ...rest: (string | number)[]][] = [];
  for await (const { data } of readRecords(db, userId, expenses)) {
    const { date, amount, category, placeName, note } = data;
    rows.push([date, amount, currency, inPlainWords(category), placeName ?? '', note]);
  }
  rows.sort(([a], [b]) => Number(a > b) - Number(a < b));
  const options = { bom: true, escape_formulas: true, quoted_string: true };
  const csv = stringify([COLUMNS, ...rows], { ...options, record_delimiter: 'windows' });
  for await (const chunk of csv.setEncoding('utf8')) yield chunk as string;
}
