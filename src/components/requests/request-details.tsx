import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AttachmentRow } from '@/components/files/attachment-row';
import { AttachmentThumbnail } from '@/components/files/attachment-thumbnail';
import { StatusChip } from '@/components/requests/status-chip';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useRequestSummary } from '@/hooks/requests/use-request-summary';
import { isolateText } from '@/lib/bidi';
import type { OwnRequest } from '@/lib/requests/own-request';

/** Everything that the worker sent, with the attachment. */
export function RequestDetails({ request }: { request: OwnRequest }): ReactElement {
  const { t } = useTranslation();
  const { icon, tone, title, subtitle, facts } = useRequestSummary(request);
  return (
    <Card className="gap-3">
      <View className="flex-row items-center justify-between gap-3">
        <IconTile icon={icon} tone={tone} />
        <StatusChip status={request.status} />
      </View>
      <View>
        <Text role="heading" variant={request.kind === 'expense' ? 'display' : 'heading'}>
          {title}
        </Text>
        <Text variant="paragraph" color="secondary">
          {subtitle}
        </Text>
      </View>
      <View className="h-px bg-border" />
      {facts.map(({ label, value }) => (
        <View key={label} accessible>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <Text>{isolateText(value)}</Text>
        </View>
      ))}
      {request.kind === 'leave' && request.document && <AttachmentRow file={request.document} />}
      {request.kind === 'expense' && (
        <AttachmentThumbnail
          file={request.receipt}
          title={t('requests.receipt.title')}
          className="h-44"
        />
      )}
    </Card>
  );
}
