import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type SpacingName } from '../tokens';

export interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Stack({ gap, align, justify, flex, style, ...props }: StackProps): ReactElement {
  return (
    <View
      style={[{ gap: gap && spacing[gap], alignItems: align, justifyContent: justify, flex }, style]}
      {...props}
    />
  );
}

interface RowProps extends StackProps {
  wrap?: boolean;
}

export function Row({ align = 'center', wrap = false, style, ...props }: RowProps): ReactElement {
  return (
    <Stack
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
