import { Portal } from '@gorhom/portal';
import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';

interface FakeBottomSheetModalProps {
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  onDismiss?: () => void;
  children: ReactNode;
}

/** Renders its children only while presented and through a portal, unlike the library's own mock. */
export function FakeBottomSheetModal({ ref, onDismiss, children }: FakeBottomSheetModalProps) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss?.();
    },
  }));
  return isPresented && <Portal>{children}</Portal>;
}
