import { ListRow } from './ListRow';
import { Toggle } from './Toggle';

export function ToggleRow({ icon, title, caption, ...toggleProps }) {
  return (
    <ListRow
      icon={icon}
      title={title}
      caption={caption}
      trailing={<Toggle label={title} {...toggleProps} />}
    />
  );
}
