import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Button, type ButtonProps } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { StackScreen, type StackScreenProps } from '@/components/ui/stack-screen';

const FIELD_CLEARANCE = 32;

interface FormScreenProps extends StackScreenProps {
  submit: ButtonProps;
  /** The error of the last submission. It is shown above the button. */
  error?: unknown;
}

export function FormScreen({
  submit,
  error,
  children,
  ...screenProps
}: FormScreenProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <StackScreen {...screenProps}>
      <KeyboardAwareScrollView
        style={{ flex: 1 }}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-3 px-5 pb-4 pt-1">{children}</View>
      </KeyboardAwareScrollView>
      <ScreenFooter
        onLayout={(event) => {
          setFooterHeight(event.nativeEvent.layout.height);
        }}
      >
        <ErrorNotice error={error} />
        <Button {...submit} />
      </ScreenFooter>
    </StackScreen>
  );
}
