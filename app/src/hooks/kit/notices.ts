import { AccessibilityInfo } from 'react-native';

import { createScoped } from '~/store/scope';
import { describeFailure, isRefusal } from '~/utils/failure';
import { logError } from '~/utils/log';

export interface Notice {
  message: string;
  action?: { label: string; onPress: () => unknown };
}

const useNoticeStore = createScoped<{ notice: Notice | null }>(() => ({ notice: null }));

export function useNotice(): Notice | null {
  return useNoticeStore(({ notice }) => notice);
}

export function dismissNotice(): void {
  useNoticeStore.setState({ notice: null });
}

/** Shows a short message for a few seconds, with at most one action. For Undo, see `undo.ts`. */
export function showNotice(message: string, action?: Notice['action']): void {
  useNoticeStore.setState({ notice: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** For a failure that has no form to show it in. */
export function showFailure(error: unknown): void {
  if (!isRefusal(error)) logError('finish an action', error);
  showNotice(describeFailure(error));
}
