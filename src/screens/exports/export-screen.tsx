import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportName } from '@/api/generated';
import { LockStatusRow } from '@/components/exports/lock-status-row';
import { RangeFields } from '@/components/exports/range-fields';
import { ReportChoices } from '@/components/exports/report-choices';
import { FormScreen } from '@/components/ui/form-screen';
import { useMembership } from '@/hooks/account/use-membership';
import { useShareExport } from '@/hooks/exports/use-share-export';
import { useFormat } from '@/hooks/use-format';
import { getMonthStartDate } from '@/lib/calendar';
import { getPresetRanges } from '@/lib/exports/date-ranges';

type ExportScreenProps = StaticScreenProps<{ lastDate: string } | undefined>;

export function ExportScreen({ route }: ExportScreenProps): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMembership();
  const { getDate, getToday } = useFormat();
  const presetRanges = getPresetRanges(getToday(), organisation.weekStart);
  const isFirstMonth = getDate(organisation.createdAt) >= presetRanges.thisMonth.from;
  const lastDate =
    route.params?.lastDate ?? presetRanges[isFirstMonth ? 'thisMonth' : 'lastMonth'].to;
  const [range, setRange] = useState({ from: getMonthStartDate(lastDate), to: lastDate });
  const [report, setReport] = useState<ReportName>('totals');
  const sharing = useShareExport();

  return (
    <FormScreen
      title={t('exports.title')}
      error={sharing.error}
      errorMessage={t('exports.failed')}
      submit={{
        label: t('exports.share'),
        icon: 'share',
        isBusy: sharing.isPending,
        onPress: () => {
          sharing.mutate({ report, range });
        },
      }}
    >
      <RangeFields range={range} presetRanges={presetRanges} onChange={setRange} />
      <LockStatusRow lastDate={range.to} />
      <ReportChoices report={report} onChange={setReport} />
    </FormScreen>
  );
}
