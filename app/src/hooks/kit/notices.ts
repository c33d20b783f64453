import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { describeFailure } from '~/utils/failure';

interface Notice {
  message: string;
  action?: { label: string; onPress: () => void };
}

const PLAIN_MS = 4000;
const WITH_ACTION_MS = 8000;

const useNoticeStore = create<{ notice: Notice | null }>(() => ({ notice: null }));
let timer: ReturnType<typeof setTimeout> | undefined;

export function useNotice(): Notice | null {
  return useNoticeStore(({ notice }) => notice);
}

export function dismissNotice(): void {
  clearTimeout(timer);
  useNoticeStore.setState({ notice: null });
}

/** Shows a short message for a few seconds, with at most one action, such as Undo. */
export function showNotice(message: string, action?: Notice['action']): void {
  clearTimeout(timer);
  timer = setTimeout(dismissNotice, action ? WITH_ACTION_MS : PLAIN_MS);
  useNoticeStore.setState({ notice: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** For a failure that has no form to show it in. */
export function showFailure(error: unknown): void {
  showNotice(describeFailure(error));
}
