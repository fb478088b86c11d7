import { createStore } from '../src/services/createStore';

const store = createStore({ direction: 'ltr' });

/** Holds the direction that DevRoot gives to its root view, in place of I18nManager. */
export const fakeLayoutDirection = {
  ...store,
  apply: (direction) => store.setState({ direction }),
};
