import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { useScrollToFocusedInput } from '../../../src/hooks/useScrollToFocusedInput';

const INPUT_HEIGHT = 56;
const VIEWPORT_HEIGHT = 200;

/** Opens the keyboard for an input at `inputY`, and returns the ScrollView's `scrollTo` mock. */
function showKeyboard(inputY) {
  const scrollView = { getInnerViewRef: () => ({}), scrollTo: jest.fn() };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (content, onSuccess) => onSuccess(0, inputY, 328, INPUT_HEIGHT),
  });
  const scrollProps = renderHook(useScrollToFocusedInput).result.current;
  scrollProps.ref.current = scrollView;
  scrollProps.onLayout({ nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollView.scrollTo;
}

test('an input that the keyboard covers is scrolled into view', () => {
  expect(showKeyboard(300)).toHaveBeenCalledWith({ y: 196 });
});

test('an input that stays visible is not scrolled', () => {
  expect(showKeyboard(80)).not.toHaveBeenCalled();
});
