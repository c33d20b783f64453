import type { RecordEdit } from '@meal-decider/core/sync/replica';
import { undoable } from '@meal-decider/core/sync/undo';
import { t } from 'i18next';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { editRecords } from '~/hooks/records/edits';
import { createScoped } from '~/store/scope';

import { showNotice } from './notices';

export interface UndoOffer {
  message: string;
  /** Removals of one kind that follow each other are undone together. */
  kind?: string;
  /** Gives or resolves to false if it left something as it is, because that has changed since. */
  revert(): unknown;
  /** Does what was postponed for Undo's sake, when the offer goes without being taken. */
  onLapse?(): void;
}

interface UndoState {
  /** Newest first. */
  offers: readonly UndoOffer[];
  holds: number;
}

export const useUndo = createScoped<UndoState>(() => ({ offers: [], holds: 0 }));

export function undoMessage(offers: readonly UndoOffer[]): string | undefined {
  return offers.length > 1 ? t('kit:removedMany', { count: offers.length }) : offers[0]?.message;
}

function replaceOffers(offers: readonly UndoOffer[]): void {
  const before = useUndo.getState().offers;
  useUndo.setState({ offers });
  for (const offer of before) if (!offers.includes(offer)) offer.onLapse?.();
}

/** For what is not a record, such as a row of a form. */
export function offerUndo(offer: UndoOffer): void {
  const earlier = useUndo.getState().offers.filter(({ kind }) => kind && kind === offer.kind);
  replaceOffers([offer, ...earlier]);
  AccessibilityInfo.announceForAccessibility(offer.message);
}

/** Without `kind`, whatever is on offer. */
export function withdrawUndo(kind?: string): void {
  const [newest] = useUndo.getState().offers;
  if (newest && (!kind || newest.kind === kind)) replaceOffers([]);
}

export function isUndoPostponing(): boolean {
  return useUndo.getState().offers.some(({ onLapse }) => onLapse);
}

export function endPostponingUndo(): void {
  if (isUndoPostponing()) withdrawUndo();
}

export async function undo(): Promise<void> {
  const { offers } = useUndo.getState();
  useUndo.setState({ offers: [] });
  let isWhole = true;
  for (const offer of offers) if ((await offer.revert()) === false) isWhole = false;
  if (!isWhole) showNotice(t('kit:undoKeptNewer'));
}

/** While `isHeld`, Undo can't be pressed and does not run out. */
export function useUndoHold(isHeld: boolean): void {
  useEffect(() => {
    if (!isHeld) return;
    useUndo.setState(({ holds }) => ({ holds: holds + 1 }));
    return () => useUndo.setState(({ holds }) => ({ holds: holds - 1 }));
  }, [isHeld]);
}

interface UndoOptions extends Pick<UndoOffer, 'kind' | 'onLapse'> {
  /** Asked first. If it says no, it has told the person why. */
  mayUndo?: () => Promise<boolean>;
  /** Like `revert`, it may resolve to false. */
  afterUndo?: () => Promise<unknown>;
}

/** Applies the edits, and offers to put each record back unless it changes meanwhile. */
export async function editWithUndo(
  message: string,
  edits: RecordEdit[],
  { kind, onLapse, mayUndo, afterUndo }: UndoOptions = {}
): Promise<void> {
  const change = undoable(edits);
  await editRecords(change.edits);
  if (!change.changedAnything()) return;
  offerUndo({
    message,
    kind,
    onLapse,
    async revert() {
      if (mayUndo && !(await mayUndo())) return true;
      let isWhole = true;
      await editRecords(change.inverse(() => (isWhole = false)));
      return (await afterUndo?.()) !== false && isWhole;
    },
  });
}

/** `editWithUndo` for a removal, which joins the removals just before it from the same list. */
export function removeWithUndo(
  message: string,
  edits: RecordEdit[],
  options?: UndoOptions
): Promise<void> {
  return editWithUndo(message, edits, { kind: edits[0]?.collection.name, ...options });
}
