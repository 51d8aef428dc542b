import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportName } from '@/api/generated';
import { LockStatusRow } from '@/components/exports/lock-status-row';
import { RangeFields } from '@/components/exports/range-fields';
import { ReportChoices } from '@/components/exports/report-choices';
import { FormScreen } from '@/components/ui/form-screen';
import { showToast } from '@/components/ui/toast';
import { useMembership } from '@/hooks/account/use-membership';
import { useShareExport } from '@/hooks/exports/use-share-export';
import { useFormat } from '@/hooks/use-format';
import { getPresetRanges } from '@/lib/exports/date-ranges';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMembership();
  const presetRanges = getPresetRanges(useFormat().getToday(), organisation.weekStart);
  const [range, setRange] = useState(presetRanges.lastMonth);
  const [report, setReport] = useState<ReportName>('totals');
  const sharing = useShareExport();

  function showFailure(): void {
    showToast(t('exports.failed'), 'danger');
  }

  return (
    <FormScreen
      title={t('exports.title')}
      submit={{
        label: t('exports.share'),
        icon: 'share',
        isBusy: sharing.isPending,
        onPress: () => {
          sharing.mutate({ report, range }, { onError: showFailure });
        },
      }}
    >
      <RangeFields range={range} presetRanges={presetRanges} onChange={setRange} />
      <LockStatusRow lastDate={range.to} />
      <ReportChoices report={report} onChange={setReport} />
    </FormScreen>
  );
}
