import type { TFunction } from 'i18next';

import type { ApprovalRead } from '@/api/generated';
import { joinDetails } from '@/lib/details';
import type { Format } from '@/lib/format';
import { summariseRequest } from '@/lib/requests/request-summary';

export function summariseItem(
  item: ApprovalRead,
  t: TFunction,
  format: Format,
): { title: string; subtitle: string } {
  switch (item.type) {
    case 'punch': {
      const { reasons, at, siteName } = item.punch;
      return {
        title: reasons.join('\n'),
        subtitle: joinDetails(format.formatDateTime(at), siteName),
      };
    }
    case 'correction': {
      const { action, date, siteName } = item.request;
      return {
        title: t(`corrections.action.${action}`),
        subtitle: joinDetails(format.formatDate(date, 'weekdayShort'), siteName),
      };
    }
    case 'expense': {
      const { title, subtitle } = summariseRequest(item.request, t, format);
      const category = t(`requests.expense.categories.${item.request.category}`);
      return { title, subtitle: joinDetails(category, subtitle) };
    }
    case 'offsite':
    case 'leave':
      return summariseRequest(item.request, t, format);
  }
}
