/** What is in the first screen's form. */
export interface PickDraft {
  text: string;
  isAnything: boolean;
  /** Continue has been pressed. */
  isSubmitted: boolean;
}

export const PAGE_ID = 'invitation';
/** The id of what the app renders for as long as it leaves the first screen in front. */
export const STANDBY_ID = 'invitation-standby';
/** Fired on the window when the form's draft changes. */
export const DRAFT_EVENT = 'pickdraft';
/** In session storage, since people reload on a weak signal. */
export const DRAFT_KEY = 'invitation-draft';

export function partOf<Part extends HTMLElement = HTMLElement>(selector: string): Part | null {
  return document.querySelector<Part>(`#${PAGE_ID} ${selector}`);
}

export function readDraft(): PickDraft {
  return {
    text: partOf<HTMLInputElement>('input')?.value ?? '',
    isAnything: partOf('[data-anything][aria-pressed=true]') !== null,
    isSubmitted: partOf('[type=submit][aria-busy=true]') !== null,
  };
}
