import { renderHook } from '@testing-library/react-native';

import { ServicesContext } from '../../../src/context/ServicesContext';
import { ToastContext } from '../../../src/context/ToastContext';
import { useOpenUrl } from '../../../src/hooks/useOpenUrl';
import { i18n } from '../../../src/locales/i18n';

test('a URL that no app can open shows a toast', async () => {
  const showToast = jest.fn();
  const links = { openUrl: jest.fn().mockRejectedValue(new Error('simulated missing browser')) };
  const wrapper = ({ children }) => (
    <ServicesContext value={{ links }}>
      <ToastContext value={showToast}>{children}</ToastContext>
    </ServicesContext>
  );
  await renderHook(useOpenUrl, { wrapper }).result.current('https://api.example.com/terms');
  expect(showToast).toHaveBeenCalledWith(i18n.t('errors.internal'));
});
