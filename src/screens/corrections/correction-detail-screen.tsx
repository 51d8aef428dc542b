import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CorrectionActions } from '@/components/corrections/correction-actions';
import { CorrectionComparison } from '@/components/corrections/correction-comparison';
import { CorrectionHeading } from '@/components/corrections/correction-heading';
import { CorrectionReason } from '@/components/corrections/correction-reason';
import { ShiftLink } from '@/components/corrections/shift-link';
import { RequestProgress } from '@/components/requests/request-progress';
import { Card } from '@/components/ui/card';
import { QueryBody } from '@/components/ui/query-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { useCorrection } from '@/hooks/corrections/use-correction';
import { isDirectCorrection } from '@/lib/corrections/direct-correction';

export function CorrectionDetailScreen({
  route,
}: StaticScreenProps<{ correctionId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useCorrection(route.params.correctionId);
  return (
    <StackScreen title={t('corrections.detailTitle')}>
      <QueryBody query={query}>
        {(correction) => (
          <>
            <Card className="gap-3">
              <CorrectionHeading correction={correction} />
              <CorrectionComparison correction={correction} />
              <CorrectionReason correction={correction} />
            </Card>
            {correction.shiftId !== null && <ShiftLink shiftId={correction.shiftId} />}
            {!isDirectCorrection(correction) && <RequestProgress request={correction} />}
          </>
        )}
      </QueryBody>
      {query.data && <CorrectionActions correction={query.data} />}
    </StackScreen>
  );
}
