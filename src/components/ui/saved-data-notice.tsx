import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { QueryState } from '@/api/paging';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useHasShortLines } from '@/hooks/use-has-short-lines';
import { useIsOnline } from '@/hooks/use-is-online';

/** Says that the data of `query` is a saved copy, while the phone is offline or a refresh has failed. */
export function SavedDataNotice({ query }: { query: QueryState }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasShortLines = useHasShortLines();
  if (query.data === undefined || (isOnline && !query.error)) {
    return null;
  }
  return (
    <View className="mb-3 flex-row items-center gap-2 rounded-tile bg-neutralFill px-3 py-2">
      {!hasShortLines && <Icon name="offline" size={16} color="neutral" />}
      <Text variant="label" color="neutral" className="flex-1">
        {t(isOnline ? 'common.refreshFailed' : 'common.offline')}
      </Text>
    </View>
  );
}
