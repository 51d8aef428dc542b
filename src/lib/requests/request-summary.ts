import type { TFunction } from 'i18next';

import {
  EXPENSE_CATEGORY_STYLES,
  LEAVE_TYPE_STYLES,
  OFFSITE_STYLE,
  type TileStyle,
} from '@/constants/request-styles';
import type { Format } from '@/lib/format';
import type { OwnRequest } from '@/lib/requests/own-request';

export interface RequestSummary extends TileStyle {
  title: string;
  subtitle: string;
  /** The rows of the detail screen. */
  facts: { label: string; value: string }[];
}

export function summariseRequest(
  request: OwnRequest,
  t: TFunction,
  { formatDate, formatDateRange, formatMoney }: Format,
): RequestSummary {
  switch (request.kind) {
    case 'offsite': {
      const hours = t('requests.offsite.window', { from: request.fromTime, to: request.toTime });
      return {
        ...OFFSITE_STYLE,
        title: request.place,
        subtitle: `${formatDateRange(request.date, request.date)} · ${hours}`,
        facts: [
          { label: t('requests.offsite.date'), value: formatDate(request.date, 'weekdayLong') },
          { label: t('requests.offsite.reason'), value: request.reason },
        ],
      };
    }
    case 'leave': {
      const { type, startDate, endDate, days, note } = request;
      const workingDays = t('requests.leave.workingDays', { count: days });
      return {
        ...LEAVE_TYPE_STYLES[type],
        title: t(`requests.leave.typeTitles.${type}`),
        subtitle: `${formatDateRange(startDate, endDate)} · ${workingDays}`,
        facts: [
          { label: t('requests.leave.startDate'), value: formatDate(startDate, 'weekdayLong') },
          { label: t('requests.leave.endDate'), value: formatDate(endDate, 'weekdayLong') },
          ...(note === null ? [] : [{ label: t('requests.leave.note'), value: note }]),
        ],
      };
    }
    case 'expense': {
      const { category, total, currency, merchant, spentOn } = request;
      return {
        ...EXPENSE_CATEGORY_STYLES[category],
        title: formatMoney(total, currency),
        subtitle: `${formatDateRange(spentOn, spentOn)} · ${merchant}`,
        facts: [
          {
            label: t('requests.expense.category'),
            value: t(`requests.expense.categories.${category}`),
          },
        ],
      };
    }
  }
}
