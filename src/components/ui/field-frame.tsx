import { clsx } from 'clsx';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { Chip, type ChipProps } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsLargeText } from '@/hooks/use-is-large-text';

export interface FieldFrameProps {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  /** Follows the value. At a large text size it moves under the input. */
  chip?: ChipProps;
  className?: string;
}

export const FIELD_BOX_CLASS =
  'min-h-14 flex-row items-center gap-2.5 rounded-field border bg-card px-4';

/** Collects the fields that show an error, for a form to scroll to. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

/** A field's chip in its position inside the input's box. */
export function InlineFieldChip({ chip }: Pick<FieldFrameProps, 'chip'>): ReactElement | null {
  const isLargeText = useIsLargeText();
  return chip && !isLargeText ? <Chip {...chip} /> : null;
}

/** Puts a label above an input, and its error or hint below. */
export function FieldFrame({
  label,
  isLabelHidden = false,
  error,
  hint,
  chip,
  className,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  const frameRef = useRef<View>(null);
  const invalidFields = use(InvalidFieldsContext);
  const isLargeText = useIsLargeText();
  useAnnouncement(error);

  useEffect(() => {
    const frame = frameRef.current;
    if (!error || !frame) {
      return undefined;
    }
    invalidFields?.add(frame);
    return () => {
      invalidFields?.delete(frame);
    };
  }, [error, invalidFields]);

  return (
    <View ref={frameRef} className={clsx('gap-1.5', className)}>
      {!isLabelHidden && (
        <Text variant="label" color="secondary">
          {label}
        </Text>
      )}
      {children}
      {chip && isLargeText && <Chip {...chip} className="self-start" />}
      {error ? (
        <Text role="alert" variant="label" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
