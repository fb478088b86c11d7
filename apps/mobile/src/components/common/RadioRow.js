import { Icon } from './Icon';
import { ListRow } from './ListRow';

export function RadioRow({ isSelected, ...rowProps }) {
  const mark = (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      color={isSelected ? 'accent' : 'outline'}
      size={24}
    />
  );
  return <ListRow role="radio" aria-checked={isSelected} trailing={mark} {...rowProps} />;
}
