import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

import { useSettings } from './stores';

interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (props.allowFontScaling === false || !fontSize) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || fontScale);
  const scaledStyle = { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Applies the `fontScale` setting as React Native does, which react-native-web does not. */
export function installFontScale(): void {
  const { fontScale } = useSettings.getState();
  useSettings.subscribe((settings) => {
    if (settings.fontScale !== fontScale) window.location.reload();
  });
  if (fontScale === 1) return;

  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
