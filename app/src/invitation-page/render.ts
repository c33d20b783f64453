// The server imports this, bundled into the web build by scripts/build/invitation-page.ts.
import { MAX_LABEL_LENGTH } from '@meal-decider/core/food/choice';
import { pathOf, type Invitation } from '@meal-decider/core/invitations/invitation';
import type { PageRequest } from '@meal-decider/core/invitations/page';
import { directionsLink } from '@meal-decider/core/places/directions';
import { describeCategories } from '@meal-decider/core/places/place';
import { pictureFor } from '@meal-decider/core/wheel/picture';
import { createInstance } from 'i18next';

import { invitation as strings } from '~/localization/en/invitation';
import { picker } from '~/localization/en/picker';
import { shell as shellStrings } from '~/localization/en/shell';
import { headlineOf, QUICK_PICKS, type Headline } from '~/utils/invitations/wording';

import { PAGE_ID } from './form';
import { html, type Markup } from './html';
import { stylesWith } from './styles';

/** Filled in by the build: the inline script, and each drawn picture's address by its name. */
declare const BUILT: { script: string; pictures: Record<string, string> };

export const script = BUILT.script;

const TIME_SLOT = '\0';
/** The next step needs it, so it is fetched beside the app's first file and not after. */
const SHARED_CODE = /<meta name="shared-code" content="([^"]*)">/;

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { invitation: strings } },
  initAsync: false,
  // `html` escapes whole strings.
  interpolation: { escapeValue: false },
});
const t = i18n.getFixedT(null, 'invitation');

/** Lazy, so that its request comes after the first paint. */
const picture = (name: string): Markup =>
  html`<img src="${BUILT.pictures[name]}" alt="" loading="lazy" />`;

function header({ picture: name, lead, title, facts }: Headline, instant: string): Markup {
  const [before, after] = facts.split(TIME_SLOT);
  const time = after !== undefined && html`<time datetime="${instant}"></time>${after}`;
  return html`<header>
    ${picture(name)}
    <p data-line="lead">${lead}</p>
    <h1 data-line="title">${title}</h1>
    <p data-line="facts">${before}${time}</p>
  </header>`;
}

function pickForm({ link, appUrl }: PageRequest): Markup {
  const chips = QUICK_PICKS.map((key) => picker.common[key]).map(
    (label) =>
      html`<button type="button" value="${label}" aria-pressed="false">
        ${picture(pictureFor({ label }))}${label}
      </button>`
  );
  return html`<form class="body" novalidate>
    <div>
      <h2>${t('question')}</h2>
      <p class="muted">${t(`explanation.${link.kind}`)}</p>
    </div>
    <input
      aria-label="${t('pick')}"
      placeholder="${t('pick')}"
      maxlength="${MAX_LABEL_LENGTH}"
      autocomplete="off"
      enterkeyhint="next"
      ${link.kind === 'spin' && html`required`} />
    <p role="alert" data-empty="${t('pickNeeded')}" data-offline="${t('notLoaded')}"></p>
    <div class="chips">
      ${chips}<button type="button" data-anything aria-pressed="false">${t('anything')}</button>
    </div>
    <button type="submit" class="action">${t('continue')}</button>
    <p class="muted centred" data-for-newcomers>${t('next')}</p>
    ${appUrl && html`<a href="${appUrl}">${t('openInApp')}</a>`}
  </form>`;
}

function outcome(invitation: Exclude<Invitation, { stage: 'open' }>): Markup {
  const note = (text: string): Markup => html`<p class="muted centred">${text}</p>`;
  if (invitation.stage === 'spinning') return note(t('spinningAdvice'));
  if (invitation.stage === 'unavailable') return note(t('unavailableAdvice'));
  const { kind, refId, place } = invitation.choice ?? {};
  if (place) {
    return html`<div>
        <h2>${place.address}</h2>
        <p class="muted">${describeCategories(place.categories)}</p>
      </div>
      <a class="action" href="${directionsLink(place, 'web')}">${t('directions')}</a>`;
  }
  return html`${kind === 'recipe' && refId && html`<a class="action" href="/recipes/${refId}">${t('recipe')}</a>`}`;
}

function body(request: PageRequest): Markup {
  const { invitation, link } = request;
  if (invitation.stage === 'open') return pickForm(request);
  const maySignIn = invitation.stage === 'unavailable' && link.kind === 'spin';
  return html`<div class="body">
    ${outcome(invitation)}
    ${maySignIn && html`<a href="${pathOf({ ...link, key: undefined })}">${t('signIn')}</a>`}
    <a href="/">${t('ownWheel')}</a>
  </div>`;
}

/** What a chat shows for the link. It has no time, since the reader's zone is not known. */
function head(
  { invitation, publicUrl }: PageRequest,
  { picture: name, lead, title }: Headline
): Markup {
  const { appName } = shellStrings;
  const heading = 'title' in invitation ? invitation.title : appName;
  const description = invitation.stage === 'open' ? `${lead} ${title}. ${t('question')}` : title;
  return html`<title>${heading}</title>
    <meta name="robots" content="noindex, nofollow" />
    <meta property="og:site_name" content="${appName}" />
    <meta property="og:title" content="${heading}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:image" content="${publicUrl}${BUILT.pictures[name]}" />`;
}

/** The app's page, with the invitation's first screen in front of everything that could delay it. */
export function renderPage(request: PageRequest): string {
  const { shell, invitation } = request;
  let instant = '';
  const headline = headlineOf(invitation, t, (shown) => {
    instant = shown;
    return TIME_SLOT;
  });
  const styles = `<style>${stylesWith(BUILT.pictures['header-pattern'] ?? '')}</style>`;
  const screen = html`<section id="${PAGE_ID}" data-invitation="${JSON.stringify(invitation)}">
    <div>${header(headline, instant)}${body(request)}</div>
  </section>`;
  const [top = '', rest = ''] = shell.split('<body>');
  // A function, since a replacement string would read `$&` in a title as a pattern.
  const ownTop = top.replace(/<title>.*<\/title>/, () => head(request, headline).source + styles);
  const ownRest = rest.replace(SHARED_CODE, '$&<link rel="preload" as="script" href="$1">');
  return `${ownTop}<body>${screen.source}<script>${script}</script>${ownRest}`;
}
