import { type ReactElement, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { Button, type ButtonProps } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { InvalidFieldsContext } from '@/components/ui/field-frame';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { StackScreen, type StackScreenProps } from '@/components/ui/stack-screen';
import { useIsLargeText } from '@/hooks/use-is-large-text';

const FIELD_CLEARANCE = 32;

// Validation is asynchronous, so its errors render after the press has been handled.
const VALIDATION_DELAY_MS = 150;

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => {
    view.measureLayout(ancestor, (_left, top) => {
      resolve(top);
    });
  });
}

interface FormScreenProps extends StackScreenProps {
  submit: ButtonProps;
  /**
   * The error of the last submission. It is shown above the button or, at a large text size, where
   * that would cover the fields, above the first field.
   */
  error?: unknown;
  /** Replaces the description of `error`. */
  errorMessage?: string;
}

export function FormScreen({
  submit,
  error,
  errorMessage,
  children,
  ...screenProps
}: FormScreenProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  const [invalidFields] = useState(() => new Set<View>());
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const isLargeText = useIsLargeText();

  useEffect(() => {
    if (error && isLargeText) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [error, isLargeText]);

  async function scrollToFirstError(): Promise<void> {
    const content = contentRef.current;
    if (content && invalidFields.size > 0) {
      const tops = await Promise.all([...invalidFields].map((field) => measureTop(field, content)));
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - FIELD_CLEARANCE) });
    }
  }

  function submitForm(): void {
    submit.onPress();
    setTimeout(() => void scrollToFirstError(), VALIDATION_DELAY_MS);
  }

  return (
    <StackScreen {...screenProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        style={{ flex: 1 }}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} className="gap-3 px-5 pb-4 pt-1">
          {isLargeText && <ErrorNotice error={error} message={errorMessage} />}
          <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
        </View>
      </KeyboardAwareScrollView>
      <ScreenFooter
        onLayout={(event) => {
          setFooterHeight(event.nativeEvent.layout.height);
        }}
      >
        {!isLargeText && <ErrorNotice error={error} message={errorMessage} />}
        <Button {...submit} onPress={submitForm} />
      </ScreenFooter>
    </StackScreen>
  );
}
