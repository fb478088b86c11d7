import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

export const layoutDirection = {
  /** React Native reads the direction at start-up only, so a change reloads the app. */
  async apply(direction) {
    const isRtl = direction === 'rtl';
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    if (I18nManager.isRTL !== isRtl) await reloadAppAsync('Layout direction changed');
  },
};
