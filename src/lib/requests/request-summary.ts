import type { TFunction } from 'i18next';

import {
  EXPENSE_CATEGORY_STYLES,
  LEAVE_TYPE_STYLES,
  OFFSITE_STYLE,
  type TileStyle,
} from '@/constants/request-styles';
import { joinDetails } from '@/lib/details';
import { preventWrap } from '@/lib/line-breaks';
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
      const { date, fromTime: from, toTime: to, place, reason } = request;
      return {
        ...OFFSITE_STYLE,
        title: place,
        subtitle: joinDetails(
          formatDateRange(date, date),
          preventWrap(t('requests.offsite.window', { from, to })),
        ),
        facts: [{ label: t('requests.offsite.reason'), value: reason }],
      };
    }
    case 'leave': {
      const { type, startDate, endDate, days, note } = request;
      const firstDay = formatDate(startDate, 'weekdayLong');
      const dateFacts =
        startDate === endDate
          ? [{ label: t('requests.leave.day'), value: firstDay }]
          : [
              { label: t('requests.leave.startDate'), value: firstDay },
              { label: t('requests.leave.endDate'), value: formatDate(endDate, 'weekdayLong') },
            ];
      return {
        ...LEAVE_TYPE_STYLES[type],
        title: t(`requests.leave.typeTitles.${type}`),
        subtitle: joinDetails(
          formatDateRange(startDate, endDate),
          preventWrap(t('requests.leave.workingDays', { count: days })),
        ),
        facts: note ? [...dateFacts, { label: t('requests.leave.note'), value: note }] : dateFacts,
      };
    }
    case 'expense': {
      const { category, total, currency, merchant, spentOn } = request;
      return {
        ...EXPENSE_CATEGORY_STYLES[category],
        title: formatMoney(total, currency),
        subtitle: joinDetails(formatDateRange(spentOn, spentOn), merchant),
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
