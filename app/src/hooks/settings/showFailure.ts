import { showNotice } from '~/hooks/kit/notices';
import { describeFailure } from '~/utils/failure';

export const showFailure = (error: unknown): void => showNotice(describeFailure(error));
