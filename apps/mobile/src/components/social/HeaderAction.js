import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Button, IconButton } from '../common';

/** A TitleHeader's main action. Large text leaves only its icon, so the header stays one line. */
export function HeaderAction(props) {
  return useIsLargeText() ? <IconButton isTinted {...props} /> : <Button isCompact {...props} />;
}
