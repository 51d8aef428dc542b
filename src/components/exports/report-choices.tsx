import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReportName } from '@/api/generated';
import { ChoiceRow } from '@/components/ui/choice-row';
import { IconTile } from '@/components/ui/icon-tile';
import { RowGroup } from '@/components/ui/row-group';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

const REPORTS: { name: ReportName; icon: IconName; tone: Tone }[] = [
  { name: 'totals', icon: 'people', tone: 'success' },
  { name: 'days', icon: 'calendar', tone: 'success' },
  { name: 'shifts', icon: 'clock', tone: 'success' },
  { name: 'leave', icon: 'leave', tone: 'leave' },
  { name: 'expenses', icon: 'receipt', tone: 'info' },
];

interface ReportChoicesProps {
  report: ReportName;
  onChange: (report: ReportName) => void;
}

export function ReportChoices({ report, onChange }: ReportChoicesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('exports.report')}>
      <RowGroup>
        {REPORTS.map(({ name, icon, tone }) => (
          <ChoiceRow
            key={name}
            choice={{
              value: name,
              label: t(`exports.reports.${name}.title`),
              subtitle: t(`exports.reports.${name}.detail`),
              leading: <IconTile icon={icon} tone={tone} />,
            }}
            isSelected={name === report}
            onSelect={onChange}
          />
        ))}
      </RowGroup>
    </View>
  );
}
