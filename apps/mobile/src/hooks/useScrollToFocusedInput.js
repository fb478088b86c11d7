import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

// Room for the hint or the error below a field.
const BOTTOM_MARGIN = 40;

/**
 * Returns props for a ScrollView that the keyboard shrinks. They keep the focused input visible,
 * which iOS does not do itself.
 */
export function useScrollToFocusedInput() {
  const ref = useRef(null);
  const viewportHeight = useRef(0);

  useEffect(() => {
    function scrollToInput(x, y, width, height) {
      const offset = y + height + BOTTOM_MARGIN - viewportHeight.current;
      if (offset > 0) ref.current.scrollTo({ y: offset });
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const content = ref.current?.getInnerViewRef();
      // measureLayout does not call back for an input that is outside `content`.
      if (content) TextInput.State.currentlyFocusedInput()?.measureLayout(content, scrollToInput);
    });
    return () => subscription.remove();
  }, []);

  return {
    ref,
    onLayout: ({ nativeEvent }) => (viewportHeight.current = nativeEvent.layout.height),
  };
}
