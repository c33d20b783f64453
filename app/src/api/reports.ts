import type { Report } from '@meal-decider/core/moderation/report';

import { http } from './http';

export async function postReport(report: Report): Promise<void> {
  await http.post('/reports', report);
}
