import { act, renderHook } from '@testing-library/react-native';

import { useAction } from '../../../src/hooks/useAction';

test('two calls before the next render run the action once', async () => {
  const action = jest.fn();
  const { run } = renderHook(() => useAction(action)).result.current;
  await act(() => Promise.all([run(), run()]));
  expect(action).toHaveBeenCalledTimes(1);
});

test('a failed action can run again', async () => {
  const action = jest.fn().mockRejectedValueOnce(new Error('simulated failure'));
  const { result } = renderHook(() => useAction(action));
  await act(() => result.current.run());
  await act(() => result.current.run());
  expect(action).toHaveBeenCalledTimes(2);
});
