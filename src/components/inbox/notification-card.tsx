import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { NotificationKind, NotificationRead } from '@/api/generated';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { APPROVAL_TYPE_STYLES } from '@/constants/approval-styles';
import type { TileStyle } from '@/constants/request-styles';
import { useFormat } from '@/hooks/use-format';
import { useHasShortLines } from '@/hooks/use-has-short-lines';
import { DAY_MS } from '@/lib/durations';

// The screen that a card opens shows a longer comment in full.
const MAX_RECENT_AGE_MS = 7 * DAY_MS;
const MAX_BODY_LINE_COUNT = 8;

const KIND_TILES: Record<NotificationKind, TileStyle> = {
  long_shift: { icon: 'timer', tone: 'warning' },
  auto_closed: { icon: 'flag', tone: 'warning' },
  punch_accepted: { icon: 'verified', tone: 'success' },
  punch_rejected: { icon: 'flag', tone: 'danger' },
  shift_corrected: { icon: 'correction', tone: 'info' },
  shift_added: { icon: 'calendar', tone: 'info' },
  shift_voided: { icon: 'void', tone: 'danger' },
  request_submitted: { icon: 'hourglass', tone: 'warning' },
  request_approved: { icon: 'checkCircle', tone: 'success' },
  request_rejected: { icon: 'closeCircle', tone: 'danger' },
  account_deleted: { icon: 'removePerson', tone: 'neutral' },
};

/** A new request has the tile that it has in Approvals. */
function getTileStyle({ kind, subjectType }: NotificationRead): TileStyle {
  const isRequest = subjectType !== 'shift' && subjectType !== 'member';
  return kind === 'request_submitted' && isRequest
    ? APPROVAL_TYPE_STYLES[subjectType]
    : KIND_TILES[kind];
}

interface NotificationCardProps {
  notification: NotificationRead;
  nowMs: number;
  onPress: () => void;
}

export function NotificationCard({
  notification,
  nowMs,
  onPress,
}: NotificationCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatDate, getDate } = useFormat();
  const { createdAt } = notification;
  const isRecent = nowMs - Date.parse(createdAt) < MAX_RECENT_AGE_MS;
  const { fontScale } = useWindowDimensions();
  const hasShortLines = useHasShortLines();
  const isUnread = notification.readAt === null;

  return (
    <Card onPress={onPress} className="flex-row gap-3">
      {!hasShortLines && <IconTile {...getTileStyle(notification)} />}
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle">{notification.title}</Text>
        <Text
          variant="paragraph"
          color={isUnread ? 'foreground' : 'secondary'}
          numberOfLines={Math.round(MAX_BODY_LINE_COUNT * fontScale)}
        >
          {notification.body}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 pt-1">
          {isUnread && (
            <View className="rounded-full bg-accent px-2 py-0.5">
              <Text variant="chip" color="onAccent">
                {t('inbox.unread')}
              </Text>
            </View>
          )}
          <Text variant="caption" color="secondary">
            {isRecent ? formatAge(createdAt, nowMs) : formatDate(getDate(createdAt), 'medium')}
          </Text>
        </View>
      </View>
    </Card>
  );
}
