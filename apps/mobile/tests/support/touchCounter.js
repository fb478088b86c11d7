import { fireEvent, screen } from '@testing-library/react-native';

/** Lands `fingerCount` fingers on the visible counter in one event. */
export function touchCounter(fingerCount = 1) {
  const changedTouches = Array.from({ length: fingerCount }, (_, identifier) => ({ identifier }));
  fireEvent(screen.getByTestId('counter'), 'responderStart', { nativeEvent: { changedTouches } });
}
