import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { PendingActions } from '@/components/requests/pending-actions';
import { ReviewComment } from '@/components/requests/review-comment';
import { StatusChip } from '@/components/requests/status-chip';
import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useRequestSummary } from '@/hooks/requests/use-request-summary';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/details';
import type { OwnRequest } from '@/lib/requests/own-request';

interface RequestListItemProps {
  request: OwnRequest;
  onWithdraw: (requestId: string) => void;
}

export function RequestListItem({ request, onWithdraw }: RequestListItemProps): ReactElement {
  const navigation = useNavigation();
  const { formatDate, getDate } = useFormat();
  const { icon, tone, title, subtitle } = useRequestSummary(request);
  const { kind, id: requestId, status, reviewComment, reviewerName, decidedAt } = request;
  return (
    <Card className="gap-3">
      <Pressable
        role="button"
        hitSlop={12}
        onPress={() => {
          navigation.navigate('RequestDetail', { kind, requestId });
        }}
        className="gap-3 active:opacity-60"
      >
        <CardHeader
          leading={<IconTile icon={icon} tone={tone} />}
          title={title}
          subtitle={subtitle}
          chip={<StatusChip status={status} />}
        />
        {request.kind === 'leave' && request.document && (
          <View className="flex-row items-center gap-1">
            <Icon name="attachment" size={16} color="secondary" />
            <Text variant="caption" color="secondary" numberOfLines={1} className="shrink">
              {request.document.name}
            </Text>
          </View>
        )}
        {reviewComment !== null && decidedAt !== null && (
          <ReviewComment
            comment={reviewComment}
            attribution={joinDetails(reviewerName, formatDate(getDate(decidedAt)))}
          />
        )}
      </Pressable>
      {status === 'pending' && (
        <PendingActions request={request} size="small" onWithdraw={onWithdraw} />
      )}
    </Card>
  );
}
