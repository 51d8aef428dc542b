import type { TFunction } from 'i18next';

import type { ApprovalRead } from '@/api/generated';
import { joinDetails } from '@/lib/details';
import type { Format } from '@/lib/format';
import { summariseRequest } from '@/lib/requests/request-summary';

/** A punch has one title for each of its reasons. */
export function summariseItem(
  item: ApprovalRead,
  t: TFunction,
  format: Format,
): { titles: string[]; subtitle: string } {
  switch (item.type) {
    case 'punch': {
      const { reasons, at, siteName } = item.punch;
      return {
        titles: reasons,
        subtitle: joinDetails(format.formatDateTime(at), siteName),
      };
    }
    case 'correction': {
      const { action, date, siteName } = item.request;
      return {
        titles: [t(`corrections.action.${action}`)],
        subtitle: joinDetails(format.formatDate(date, 'weekdayShort'), siteName),
      };
    }
    case 'expense': {
      const { total, currency, category, spentOn, merchant } = item.request;
      return {
        titles: [format.formatMoney(total, currency)],
        subtitle: joinDetails(
          t(`requests.expense.categories.${category}`),
          format.formatDateRange(spentOn, spentOn),
          merchant,
        ),
      };
    }
    case 'offsite':
    case 'leave': {
      const { title, subtitle } = summariseRequest(item.request, t, format);
      return { titles: [title], subtitle };
    }
  }
}
