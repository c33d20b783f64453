import type { Choice } from '@meal-decider/core/food/choice';
import { readOptionList, writeOptionList } from '@meal-decider/core/wheel/option-list';
import type { ListedWheel } from '@meal-decider/core/wheel/wheel-list';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { describeFailure } from '~/utils/failure';

import { addOptions } from './optionEdits';
import { describeAdding } from './useAddToWheel';
import { wheelName } from './useWheels';

export interface OptionEntryState {
  draft: string;
  error: string | undefined;
  change: (text: string) => void;
  /** Resolves to whether all of the text became options. What did not stays in the draft. */
  submit: (text: string) => Promise<boolean>;
}

/** Typed or pasted text on its way to a wheel. */
export function useOptionEntry(wheel: ListedWheel): OptionEntryState {
  const [draft, setDraft] = useState('');
  const [error, setError] = useState<string>();

  function handBack(text: string, reason: string): false {
    setDraft((typedSince) => (typedSince ? `${text}, ${typedSince}` : text));
    setError(reason);
    return false;
  }

  async function submit(text: string): Promise<boolean> {
    // Cleared before the save, so that a fast typist's next letters are not wiped after it.
    setDraft('');
    setError(undefined);
    try {
      const choices = readOptionList(text).map((label): Choice => ({ kind: 'text', label }));
      const plan = await addOptions(wheel.id, choices);
      const outcome = describeAdding(plan, wheelName(wheel));
      AccessibilityInfo.announceForAccessibility(outcome);
      if (plan.noRoom.length === 0) return true;
      return handBack(writeOptionList(plan.noRoom.map(({ label }) => label)), outcome);
    } catch (failure) {
      return handBack(text.trim(), describeFailure(failure));
    }
  }

  function change(text: string): void {
    const isPastedList = text.includes('\n') && !draft.includes('\n');
    if (isPastedList) return void submit(text);
    setDraft(text);
    setError(undefined);
  }

  return { draft, error, change, submit };
}
