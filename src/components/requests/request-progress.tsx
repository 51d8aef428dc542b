import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReviewComment } from '@/components/requests/review-comment';
import { Card } from '@/components/ui/card';
import { GroupLabel } from '@/components/ui/group-label';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { STATUS_STYLES, type TileStyle } from '@/constants/request-styles';
import { useFormat } from '@/hooks/use-format';
import type { RequestLifecycle } from '@/lib/requests/own-request';

interface StepProps extends TileStyle {
  title: string;
  subtitle: string | null;
  hasNextStep?: boolean;
}

function Step({ icon, tone, title, subtitle, hasNextStep = false }: StepProps): ReactElement {
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <IconTile icon={icon} tone={tone} isRound />
        {hasNextStep && <View className="min-h-4 w-0.5 grow bg-border" />}
      </View>
      <View className="min-h-11 flex-1 justify-center self-start">
        <Text variant="rowTitle">{title}</Text>
        {subtitle !== null && (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}

/** When a request of any kind was sent, and its decision with the manager's comment. */
export function RequestProgress({ request }: { request: RequestLifecycle }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { status, createdAt, decidedAt, reviewerName, reviewComment } = request;
  const decisionTime = decidedAt && formatDateTime(decidedAt);
  return (
    <>
      <GroupLabel>{t('requests.progress.title')}</GroupLabel>
      <Card className="gap-3">
        <View>
          <Step
            icon="send"
            tone="neutral"
            title={t('requests.progress.sent')}
            subtitle={formatDateTime(createdAt)}
            hasNextStep
          />
          <Step
            {...STATUS_STYLES[status]}
            title={t(`requests.progress.${status}`, { name: reviewerName ?? '' })}
            subtitle={status === 'pending' ? t('requests.progress.pendingHint') : decisionTime}
          />
        </View>
        {reviewComment !== null && <ReviewComment comment={reviewComment} />}
      </Card>
    </>
  );
}
