import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetFrame, SheetHeader } from '@/components/ui/sheet-frame';
import { Text } from '@/components/ui/text';

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** A bottom sheet as tall as its content. */
export function Sheet({ isOpen, onClose, title, message, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <SheetFrame isOpen={isOpen} onClose={onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-3 px-5"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <SheetHeader title={title} onClose={onClose} />
          {message ? (
            <Text variant="paragraph" color="secondary" className="pb-1">
              {message}
            </Text>
          ) : null}
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}
