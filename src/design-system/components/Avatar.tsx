import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../primitives/Text';
import { avatarColors, radii } from '../tokens';

interface AvatarProps {
  name: string;
  size?: number;
  /** A bundled illustration that replaces the initial. */
  image?: number;
}

export function Avatar({ name, size = 44, image }: AvatarProps): ReactElement {
  const initial = Array.from(name.trim())[0]?.toUpperCase() ?? '';
  const backgroundColor = avatarColors[(initial.codePointAt(0) ?? 0) % avatarColors.length];

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      {image === undefined ? (
        <Text
          variant="heading"
          color="onAccent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {initial}
        </Text>
      ) : (
        <Image source={image} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill, overflow: 'hidden' },
});
