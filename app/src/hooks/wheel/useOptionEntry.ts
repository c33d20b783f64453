import type { Choice } from '@meal-decider/core/food/choice';
import {
  asOneLabel,
  readOptionList,
  separatePaste,
  writeOptionList,
} from '@meal-decider/core/wheel/option-list';
import type { ListedWheel } from '@meal-decider/core/wheel/wheel-list';
import { t } from 'i18next';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { showNotice } from '~/hooks/kit/notices';
import { dotted } from '~/utils/dotted';
import { describeFailure } from '~/utils/failure';

import { addOptions, attempt, withdrawOptions } from './optionEdits';
import { describeAdding } from './useAddToWheel';
import { wheelName } from './useWheels';

/** How text was read, where that was not word for word, with the ways to take it back. */
interface Reading {
  message: string;
  undo: () => Promise<void>;
  keepWhole?: () => Promise<void>;
}

export interface OptionEntryState {
  draft: string;
  error: string | undefined;
  reading: Reading | undefined;
  /** `selected` is where the caret was before this change. */
  change: (text: string, selected: { start: number; end: number }) => void;
  submit: () => void;
  /** Submits before the sheet closes, and resolves to whether all of the draft became options. */
  finish: () => Promise<boolean>;
}

const asChoice = (label: string): Choice => ({ kind: 'text', label });

/** Typed or pasted text on its way to a wheel. What does not get there stays in the draft. */
export function useOptionEntry(wheel: ListedWheel): OptionEntryState {
  const [draft, setDraft] = useState('');
  const [error, setError] = useState<string>();
  const [reading, setReading] = useState<Reading>();

  function handBack(text: string, reason?: string): void {
    setDraft((typedSince) => (typedSince ? `${text}, ${typedSince}` : text));
    setError(reason);
  }

  function readingOf(text: string, added: Choice[], ids: string[]): Reading {
    const labels = dotted(...added.map(({ label }) => label));
    const whole = asOneLabel(text);
    async function takeBack(): Promise<void> {
      await withdrawOptions(ids);
      setDraft('');
      setReading(undefined);
      setError(undefined);
    }
    async function keepWhole(label: string): Promise<void> {
      await takeBack();
      await addOptions(wheel.id, [asChoice(label)]);
    }
    return {
      message: t('wheel:readAs', { count: added.length, labels }),
      undo: () => takeBack().then(() => setDraft(text)),
      keepWhole: whole ? () => keepWhole(whole) : undefined,
    };
  }

  /** What was typed and what was pasted are read apart. */
  async function add(parts: string[]): Promise<{ isComplete: boolean; read?: Reading }> {
    // Cleared before the save, so that a fast typist's next letters are not wiped after it.
    setDraft('');
    setError(undefined);
    setReading(undefined);
    const text = parts.join('\n').trim();
    try {
      const plan = await addOptions(wheel.id, parts.flatMap(readOptionList).map(asChoice));
      const { added, noRoom, ids } = plan;
      const outcome = describeAdding(plan, wheelName(wheel));
      AccessibilityInfo.announceForAccessibility(outcome);
      const isVerbatim = added.length === 0 || added[0]?.label === asOneLabel(text);
      const read = isVerbatim ? undefined : readingOf(text, added, ids);
      setReading(read);
      if (noRoom.length > 0) handBack(writeOptionList(noRoom.map(({ label }) => label)), outcome);
      return { isComplete: noRoom.length === 0, read };
    } catch (failure) {
      handBack(text, describeFailure(failure));
      return { isComplete: false };
    }
  }

  return {
    draft,
    error,
    reading,
    submit: () => attempt(add([draft])),
    change(text, selected) {
      const isPastedList = text.includes('\n') && !draft.includes('\n');
      if (isPastedList) return attempt(add(separatePaste(draft, text, selected)));
      setDraft(text);
      setError(undefined);
      // Taking it back would now write over the new text.
      setReading(undefined);
    },
    async finish() {
      const { isComplete, read } = await add([draft]);
      if (isComplete && read) {
        const { message, keepWhole, undo } = read;
        const label = t(keepWhole ? 'wheel:keepWhole' : 'wheel:undoAdding');
        showNotice(message, { label, onPress: keepWhole ?? undo });
      }
      return isComplete;
    },
  };
}
