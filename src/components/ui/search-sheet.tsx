import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fetchNextPageIfIdle, type PagedQuery } from '@/api/paging';
import { Button } from '@/components/ui/button';
import type { Choice } from '@/components/ui/choice-row';
import { type ChoiceSheetProps, SheetChoice } from '@/components/ui/choice-sheet';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { SearchField, type SearchFieldProps } from '@/components/ui/search-field';
import { SheetFrame, SheetHeader } from '@/components/ui/sheet-frame';
import { Text } from '@/components/ui/text';

const SNAP_POINTS = ['100%'];

interface SearchSheetProps<Value> extends ChoiceSheetProps<Value> {
  /** The caller filters `choices` by this field's text. */
  search: SearchFieldProps;
  /** The query behind `choices`, for its loading state, error and next page. */
  query?: PagedQuery;
  /** Shown when there are no choices before anything is typed. */
  emptyMessage?: string;
}

export function SearchSheet<Value extends string | number>({
  search,
  query,
  emptyMessage,
  ...props
}: SearchSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <SheetFrame isOpen={props.isOpen} onClose={props.onClose} snapPoints={SNAP_POINTS}>
      <View
        role="dialog"
        aria-modal
        aria-label={props.title}
        onAccessibilityEscape={props.onClose}
        className="flex-1 gap-3 px-5"
        style={{ paddingBottom: insets.bottom + 12 }}
      >
        <SheetHeader title={props.title} onClose={props.onClose} />
        <SearchField {...search} />
        <BottomSheetFlatList
          data={props.choices}
          keyboardShouldPersistTaps="handled"
          keyExtractor={(choice: Choice<Value>) => String(choice.value)}
          renderItem={({ item }: { item: Choice<Value> }) => (
            <SheetChoice choice={item} {...props} />
          )}
          onEndReached={
            query &&
            (() => {
              fetchNextPageIfIdle(query);
            })
          }
          ListEmptyComponent={
            query && query.data === undefined ? (
              <QueryPlaceholder query={query} />
            ) : (
              <Text color="secondary" className="py-10 text-center">
                {emptyMessage && search.value === '' ? emptyMessage : t('common.noMatches')}
              </Text>
            )
          }
        />
        {props.isMultiple && <Button label={t('common.done')} onPress={props.onClose} />}
      </View>
    </SheetFrame>
  );
}
