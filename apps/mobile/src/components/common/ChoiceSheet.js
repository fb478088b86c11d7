import { View } from 'react-native';

import { RadioRow } from './RadioRow';
import { Sheet } from './Sheet';

/** A sheet that picks one of `options`, each `{value, title, caption?}`, and then closes. */
export function ChoiceSheet({ title, options, value, onChange, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <RadioRow
            key={option.value}
            title={option.title}
            caption={option.caption}
            isSelected={option.value === value}
            onPress={() => {
              onChange(option.value);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
