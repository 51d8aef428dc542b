import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { registerOpenSheet } from '@/components/ui/sheet-host';
import { Text } from '@/components/ui/text';

const ANIMATION = { duration: 250 };

export const IsInSheetContext = createContext(false);

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessibilityLabel={t('common.leaveSheet')}
      accessibilityHint=""
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} className="pointer-events-none rounded-t-panel bg-card" />;
}

function SheetHandle(): ReactElement {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-secondary/40" />;
}

// At a larger scale, "organisation?" does not fit beside the close button at a width of 320 pt.
const MAX_TITLE_FONT_SCALE = 1.5;

export function SheetHeader({
  title,
  onClose,
}: {
  title: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-start gap-3">
      <Text
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        className="flex-1 self-center"
      >
        {title}
      </Text>
      <IconButton icon="close" variant="control" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

interface SheetFrameProps {
  isOpen: boolean;
  /** Must set `isOpen` to false. */
  onClose: () => void;
  /** Without snap points, the sheet is as tall as its content. */
  snapPoints?: string[];
  children: ReactNode;
}

/** Drives a bottom sheet from `isOpen`, and closes it on Android's back button. */
export function SheetFrame({
  isOpen,
  onClose,
  snapPoints,
  children,
}: SheetFrameProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const insets = useSafeAreaInsets();
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) {
      // Dismissing a modal that has closed already would block its next `present`.
      if (isPresentedRef.current) {
        isPresentedRef.current = false;
        modalRef.current?.dismiss();
      }
      return undefined;
    }
    Keyboard.dismiss();
    isPresentedRef.current = true;
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => {
      subscription.remove();
    };
  }, [isOpen]);

  useEffect(() => (isOpen ? registerOpenSheet() : undefined), [isOpen]);

  function handleDismiss(): void {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      snapPoints={snapPoints}
      enableDynamicSizing={snapPoints === undefined}
      topInset={insets.top + 12}
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <IsInSheetContext value>{children}</IsInSheetContext>
    </BottomSheetModal>
  );
}
