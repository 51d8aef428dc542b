import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, type ReactElement, type Ref, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

// A sheet moves above the keyboard only for its own input component.
const Input = BottomSheetTextInput as ComponentType<InputProps>;

/**
 * A sheet's portal delivers a new `value` one render late. Without a copy of the text inside the
 * portal, React Native would undo each keystroke for that render and move the cursor.
 */
export function SheetTextInput({ value, onChangeText, ...props }: InputProps): ReactElement {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);

  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  return (
    <Input
      {...props}
      value={text}
      onChangeText={(newText) => {
        setText(newText);
        onChangeText?.(newText);
      }}
    />
  );
}
