import { createStore } from '../../../src/services/createStore';

test('setState merges changes and notifies listeners', () => {
  const store = createStore({ count: 0, goal: 25 });
  const listener = jest.fn();
  store.subscribe(listener);

  store.setState({ count: 1 });

  expect(listener.mock.calls).toEqual([[{ count: 1, goal: 25 }]]);
});

test('setState keeps the state object when no field changes', () => {
  const initialState = { count: 0 };
  const store = createStore(initialState);

  store.setState({ count: 0 });

  expect(store.getState()).toBe(initialState);
});

test('an unsubscribed listener is not called', () => {
  const store = createStore(null);
  const listener = jest.fn();
  store.subscribe(listener)();

  store.setState({ count: 1 });

  expect(listener).not.toHaveBeenCalled();
});
