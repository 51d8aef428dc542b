import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CurrencyTotal, ExpenseTotalsRead } from '@/api/generated';
import { HeroCard } from '@/components/ui/hero-card';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

function TotalsColumn({ label, totals }: { label: string; totals: CurrencyTotal[] }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const amounts = totals.map(({ total, currency }) => formatMoney(total, currency));
  return (
    <View accessible className="max-w-full grow gap-0.5">
      <Text variant="label">{label}</Text>
      {(amounts.length > 0 ? amounts : [t('requests.expense.noTotal')]).map((amount) => (
        <Text key={amount} variant="heading" isTabular>
          {amount}
        </Text>
      ))}
    </View>
  );
}

/** One line per currency: amounts in different currencies are never added up. */
export function ExpenseTotals({ totals }: { totals: ExpenseTotalsRead }): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroCard className="flex-row flex-wrap gap-4">
      <TotalsColumn label={t('requests.expense.pendingTotal')} totals={totals.pending} />
      <TotalsColumn label={t('requests.expense.approvedTotal')} totals={totals.approvedThisMonth} />
    </HeroCard>
  );
}
