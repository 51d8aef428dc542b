import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeError } from '@/api/errors';
import type { AddressSuggestion, SuggestionKind } from '@/api/generated';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { Skeleton, SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import { useAddressSuggestions } from '@/hooks/sites/use-address-suggestions';

const KIND_ICONS: Record<SuggestionKind, IconName> = {
  coordinates: 'locate',
  site: 'site',
  town: 'map',
  street: 'map',
  address: 'pin',
};

interface AddressSuggestionsProps {
  searchText: string;
  onPick: (suggestion: AddressSuggestion) => void;
}

export function AddressSuggestions({ searchText, onPick }: AddressSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const { data: suggestions, error, refetch } = useAddressSuggestions(searchText);

  if (error) {
    const retryAction = { label: t('common.retry'), onPress: () => void refetch() };
    return (
      <Notice
        tone="danger"
        icon="error"
        title={describeError(error)}
        actions={[retryAction]}
        isAnnounced
      />
    );
  }
  if (!suggestions) {
    return (
      <Skeleton>
        <SkeletonRows rowCount={1} />
      </Skeleton>
    );
  }
  if (suggestions.length === 0) {
    return (
      <Notice
        tone="neutral"
        icon="search"
        title={t('sites.address.noMatchTitle')}
        message={t('sites.address.noMatchMessage')}
        isAnnounced
      />
    );
  }

  const credit = [...new Set(suggestions.flatMap((suggestion) => suggestion.credit ?? []))].join(
    ', ',
  );
  return (
    <View className="gap-1.5">
      <RowGroup>
        {suggestions.map((suggestion) => (
          <ListRow
            key={suggestion.label}
            title={t('sites.address.text', { address: suggestion.label })}
            subtitle={
              suggestion.kind === 'address' ? null : t(`sites.address.kinds.${suggestion.kind}`)
            }
            leading={<IconTile icon={KIND_ICONS[suggestion.kind]} />}
            trailing={null}
            onPress={() => {
              onPick(suggestion);
            }}
          />
        ))}
      </RowGroup>
      {credit !== '' && (
        <Text variant="caption" color="secondary">
          {t('sites.address.credit', { credit })}
        </Text>
      )}
    </View>
  );
}
