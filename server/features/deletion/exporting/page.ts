import { PART_TITLES, PARTS_AND_ACCOUNT } from '@meal-decider/core/deletion/parts';
import { photoFileOf, photoUrlOf } from '@meal-decider/core/media/photo';
import { wheels } from '@meal-decider/core/wheel/collections';
import { BUILT_IN_WHEELS, STARTERS } from '@meal-decider/core/wheel/wheel-list';
import { escapeUTF8 as escape } from 'entities';

import type { Subject } from '../../../platform/personal-data';
import { readyPhotos } from '../../media/personal-data';
import { FIRST_WHEEL_STAND_IN } from '../../sync/first-wheel';
import { readRecords, settingsOf } from '../../sync/queries';
import { countHoldings, holdingsOf, type DeclaredHolding } from '../declarations';
import { inPlainWords, showEntry, type PageContext, type ShownEntry } from './entries';

const STYLE = `
body { font: 1rem/1.5 system-ui, sans-serif; color: #17213a; max-width: 44rem; margin: auto; padding: 1rem; overflow-wrap: anywhere }
a, h2 { color: #ca251b }
h2 { margin-top: 2.5rem }
h3, h4, article p { margin: 0 }
h3 { margin-top: 1.5rem }
small, article span { color: #5b6472 }
article { border-bottom: 1px solid #e5e7eb; padding: .5rem 0; content-visibility: auto; contain-intrinsic-size: auto 3rem }
li { white-space: pre-line }
img { max-width: 100%; height: 10rem; object-fit: cover; border-radius: .75rem; margin: .5rem .5rem 0 0 }
`;

// The page runs nothing and fetches nothing, whatever a record says.
const HEAD = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="content-security-policy" content="default-src 'none'; img-src 'self' file:; style-src 'unsafe-inline'">
<title>Your data in Meal Decider</title>
<style>${STYLE}</style>
<h1>Your data in Meal Decider</h1>
`;

const byNumbersAndWords = new Intl.Collator('en', { numeric: true }).compare;

function articleOf(entry: ShownEntry, ownPhotos: Set<string>): string {
  const { title, details = [], lists = [], photoUrls = [] } = entry;
  const facts = details.filter(Boolean).join(' · ');
  const html = [`<article><p><b>${escape(title)}</b> <span>${escape(facts)}</span></p>`];
  for (const file of photoUrls.filter((url) => ownPhotos.has(url)).map(photoFileOf)) {
    html.push(`<a href="${file}"><img src="${file}" alt="Your photo" loading="lazy"></a>`);
  }
  for (const { heading, lines, numbered } of lists) {
    const tag = numbered ? 'ol' : 'ul';
    if (heading) html.push(`<h4>${escape(heading)}</h4>`);
    html.push(`<${tag}>`, ...lines.map((line) => `<li>${escape(line)}</li>`), `</${tag}>`);
  }
  return `${html.join('')}</article>\n`;
}

async function contextOf({ db, userId }: Subject): Promise<PageContext> {
  const wheelNames = new Map<string, string>([
    [FIRST_WHEEL_STAND_IN.id, FIRST_WHEEL_STAND_IN.name],
    ...STARTERS.map((starter) => [BUILT_IN_WHEELS[starter], inPlainWords(starter)] as const),
  ]);
  for await (const { id, data } of readRecords(db, userId, wheels)) wheelNames.set(id, data.name);
  return { wheelNames, currency: (await settingsOf(db, userId)).currency };
}

/** The export's index.html: every part that holds something, in words and with its photos. */
export async function* readablePage(subject: Subject): AsyncIterable<string> {
  const context = await contextOf(subject);
  const ownPhotos = new Set<string>();
  for await (const { id } of readyPhotos(subject)) ownPhotos.add(photoUrlOf(id));
  const held = (await countHoldings(subject)).filter(({ count }) => count > 0);
  const parts = PARTS_AND_ACCOUNT.filter((part) => held.some((each) => each.part === part));

  async function* articlesOf(holding: DeclaredHolding): AsyncIterable<string> {
    const sortable: [order: string, html: string][] = [];
    for await (const entry of holding.export(subject)) {
      const shown = showEntry(holding.key, entry, context);
      const html = articleOf(shown, ownPhotos);
      if (shown.order === undefined) yield html;
      else sortable.push([shown.order, html]);
    }
    for (const [, html] of sortable.sort(([a], [b]) => byNumbersAndWords(a, b))) yield html;
  }

  yield HEAD;
  yield `<p>To bring this into an account, choose the whole zip under Settings → Your data → Import. Your expenses are also in <a href="expenses.csv">a spreadsheet</a>.</p>\n<nav><ul>`;
  for (const part of parts) yield `<li><a href="#${part}">${PART_TITLES[part]}</a></li>`;
  yield '</ul></nav>\n';
  for (const part of parts) {
    yield `<h2 id="${part}">${PART_TITLES[part]}</h2>\n`;
    for (const holding of holdingsOf(subject.platform.features)) {
      const counted = held.find(({ key }) => key === holding.key);
      if (counted?.part !== part) continue;
      const { key, label } = holding;
      yield `<h3>${escape(label)}</h3><small>${escape(counted.inWords)} · <a href="${key}.json">${key}.json</a></small>\n`;
      yield* articlesOf(holding);
    }
  }
}
