import { View } from 'react-native';

import { ListRow } from './ListRow';

/** @param {{benefits: {icon: string, title: string, caption: string}[]}} props */
export function BenefitList({ benefits }) {
  return (
    <View>
      {benefits.map((benefit) => (
        <ListRow key={benefit.icon} {...benefit} />
      ))}
    </View>
  );
}
