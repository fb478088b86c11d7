import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '../../src/components/common';

const INPUT_STYLE = { font: '28px Inter_600SemiBold', padding: 12, alignSelf: 'center' };

/** The browser's time input, in place of the platform's picker. */
export function PreviewTimePicker({ title, time, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const [value, setValue] = useState(time);
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type="time"
        aria-label={title}
        value={value}
        onChange={(event) => setValue(event.target.value)}
        style={INPUT_STYLE}
      />
      <Button label={t('common.done')} disabled={!value} onPress={() => onConfirm(value)} />
    </Sheet>
  );
}
