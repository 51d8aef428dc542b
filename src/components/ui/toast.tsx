import type { ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { describeError } from '@/api/errors';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SHADOWS } from '@/constants/colors';
import { useHasShortLines } from '@/hooks/use-has-short-lines';
import { ColorScope } from '@/providers/color-scope';
import { useToastClearance } from '@/stores/toast-clearance';

const TOAST_ICONS = { success: 'checkCircle', info: 'info', danger: 'error' } as const;

// Clears the tab bar.
const MIN_BOTTOM_OFFSET = 92;

type ToastTone = keyof typeof TOAST_ICONS;

function ToastCard({ tone, message }: { tone: ToastTone; message?: string }): ReactElement {
  const hasShortLines = useHasShortLines();
  const insets = useSafeAreaInsets();
  const clearance = useToastClearance();
  const marginBottom = Math.max(0, clearance.height - insets.bottom - MIN_BOTTOM_OFFSET);
  return (
    <View className="max-w-full" style={{ marginBottom }}>
      <ColorScope scheme="dark" className="px-5">
        <View
          style={SHADOWS.floating}
          className="flex-row items-center gap-2.5 rounded-field border border-secondary/30 bg-control px-4 py-3"
        >
          {!hasShortLines && <Icon name={TOAST_ICONS[tone]} color={tone} />}
          <Text variant="control" className="shrink">
            {message}
          </Text>
        </View>
      </ColorScope>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastCard tone="success" message={text1} />,
  info: ({ text1 }) => <ToastCard tone="info" message={text1} />,
  danger: ({ text1 }) => <ToastCard tone="danger" message={text1} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + 8}
      bottomOffset={insets.bottom + MIN_BOTTOM_OFFSET}
    />
  );
}

export function showToast(message: string, tone: ToastTone = 'success'): void {
  Toast.show({
    type: tone,
    text1: message,
    // On Android the keyboard would cover the toast.
    position: Keyboard.isVisible() ? 'top' : 'bottom',
    visibilityTime: tone === 'success' ? 2500 : 5000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error), 'danger');
}
