import { Image, StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, sizes } from '../../styles';
import { Icon, Text } from '../common';

/** The first letter or digit of `name`, or a person icon for a name of symbols alone. */
export function Initial({ name, variant = 'bodyStrong' }) {
  const initial = name.match(/[\p{L}\p{N}]/u)?.[0].toUpperCase();
  if (!initial) return <Icon name="person" color="accent" />;
  return (
    <Text aria-hidden variant={variant} color="accent" allowFontScaling={false}>
      {initial}
    </Text>
  );
}

/** A decorative disc with a photo, or with the initial of `name`. */
export function Avatar({ name, photoUri, size = sizes.iconDisc }) {
  const { colors } = useTheme();
  const discStyle = { width: size, height: size, backgroundColor: colors.accentTint };
  // A pale photo would otherwise merge into the card.
  const photoBorderStyle = photoUri && { borderWidth: 1, borderColor: colors.divider };

  return (
    <View aria-hidden style={[styles.disc, discStyle, photoBorderStyle]}>
      {photoUri ? (
        <Image testID="photo" source={{ uri: photoUri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Initial name={name} variant={size > sizes.iconDisc ? 'heading' : 'bodyStrong'} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    overflow: 'hidden',
  },
});
