// Runs inline, right after the first screen and before any of the app has loaded.
import { timeAndDay } from '~/utils/invitations/timeAndDay';

import {
  DRAFT_EVENT,
  DRAFT_KEY,
  PAGE_ID,
  partOf,
  readDraft,
  STANDBY_ID,
  type PickDraft,
} from './form';

/** Only the browser knows the visitor's time zone. */
function writeTime(time: HTMLTimeElement): void {
  const { lang } = document.documentElement;
  const locale = navigator.languages.find((tag) => tag.startsWith(lang)) ?? lang;
  time.textContent = timeAndDay(time.dateTime, (date, parts) => date.toLocaleString(locale, parts));
}

function runForm(form: HTMLFormElement, field: HTMLInputElement): void {
  const chips = [...form.querySelectorAll<HTMLButtonElement>('[aria-pressed]')];
  let hasLoadFailed = false;

  function showProblem(problem?: 'empty' | 'offline'): void {
    field.setAttribute('aria-invalid', String(problem === 'empty'));
    const alert = partOf('[role=alert]');
    if (alert) alert.textContent = (problem && alert.dataset[problem]) ?? '';
  }

  function show(draft: PickDraft): void {
    if (field.value !== draft.text) field.value = draft.text;
    for (const chip of chips) {
      const isChosen = chip.value ? chip.value === draft.text : draft.isAnything;
      chip.setAttribute('aria-pressed', String(isChosen));
    }
    partOf('[type=submit]')?.setAttribute('aria-busy', String(draft.isSubmitted));
    showProblem();
    dispatchEvent(new Event(DRAFT_EVENT));
    sessionStorage.setItem(DRAFT_KEY, JSON.stringify({ [location.pathname]: draft }));
  }

  field.oninput = () => show({ text: field.value, isAnything: false, isSubmitted: false });
  for (const chip of chips) {
    chip.onclick = () => show({ text: chip.value, isAnything: !chip.value, isSubmitted: false });
  }
  form.onsubmit = (event) => {
    event.preventDefault();
    const draft = readDraft();
    if (field.required && !draft.text.trim() && !draft.isAnything) {
      showProblem('empty');
      return field.focus();
    }
    show({ ...draft, isSubmitted: true });
    if (hasLoadFailed) location.reload();
  };
  addEventListener(
    'error',
    ({ target }) => {
      if (!(target instanceof HTMLScriptElement) || !form.isConnected) return;
      hasLoadFailed = true;
      show({ ...readDraft(), isSubmitted: false });
      showProblem('offline');
    },
    true
  );

  const drafts = JSON.parse(sessionStorage.getItem(DRAFT_KEY) ?? '{}') as Record<string, PickDraft>;
  const kept = drafts[location.pathname];
  if (kept) show(kept);
}

/**
 * The app stands by for as long as this screen shows what it would, so the text, the caret and the
 * keyboard are never disturbed. The screen goes once the app shows anything else, a failure included.
 */
function giveWayToApp(): void {
  const watcher = new MutationObserver(() => {
    const hasRendered = document.getElementById('root')?.textContent?.trim();
    if (!hasRendered || document.getElementById(STANDBY_ID)) return;
    watcher.disconnect();
    document.getElementById(PAGE_ID)?.remove();
  });
  watcher.observe(document.body, { childList: true, subtree: true });
}

const [time, form, field] = [
  partOf<HTMLTimeElement>('time'),
  partOf<HTMLFormElement>('form'),
  partOf<HTMLInputElement>('input'),
];
if (time) writeTime(time);
giveWayToApp();
if (form && field) runForm(form, field);
