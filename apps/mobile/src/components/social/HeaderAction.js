import { StyleSheet } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radii, sizes } from '../../styles';
import { AccentFill, Button, Icon, Touchable } from '../common';

/** A TitleHeader's main action. Large text leaves only its icon, so the header stays one line. */
export function HeaderAction({ icon, label, ...controlProps }) {
  const isLargeText = useIsLargeText();
  if (!isLargeText) return <Button isCompact icon={icon} label={label} {...controlProps} />;

  return (
    <Touchable aria-label={label} style={styles.button} {...controlProps}>
      <AccentFill borderRadius={radii.control} />
      <Icon name={icon} color="onAccent" size={28} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.input,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
