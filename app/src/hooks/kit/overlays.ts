import { dismissNotice } from './notices';
import { declineQuestions } from './questions';
import { withdrawUndo } from './undo';

/** Nothing that was said to one account, or offered to it, may reach the next. */
export function clearOverlays(): void {
  dismissNotice();
  withdrawUndo();
  declineQuestions();
}
