import { requireNativeModule } from 'expo';
import { createAppLock } from '../../../src/services/adapters/appLock';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

function createAdapter(nativeModule) {
  requireNativeModule.mockImplementation((name) => ({ AppLock: nativeModule })[name]);
  return createAppLock();
}

test.each([
  ['getPermissions', [], [{ name: 'screenTime', isGranted: true }]],
  ['requestPermission', ['overlay'], undefined],
  ['pickApps', [{ title: 'Choose apps' }], 'tooManyApps'],
  ['getSelection', [], { count: 1, apps: [{ id: 'com.example.video', label: 'Video' }] }],
  ['removeApp', ['com.example.video'], undefined],
  ['isShielding', [], true],
  ['reset', [], undefined],
])('%s forwards to the native function', async (name, args, result) => {
  const nativeFunction = jest.fn().mockResolvedValue(result);

  await expect(createAdapter({ [name]: nativeFunction })[name](...args)).resolves.toEqual(result);
  expect(nativeFunction).toHaveBeenCalledWith(...args);
});

test('configure passes its values in the order of the native parameters', async () => {
  const configure = jest.fn();
  const texts = { shieldTitle: 'Istighfar first' };

  await createAdapter({ configure }).configure({
    texts,
    premiumExpiresAt: 2000,
    lockedFrom: 1000,
    isEnabled: true,
  });

  expect(configure).toHaveBeenCalledWith(true, 1000, 2000, texts);
});

test('a press event does not reach a native function without parameters', async () => {
  const reset = jest.fn();

  await createAdapter({ reset }).reset({ nativeEvent: {} });

  expect(reset).toHaveBeenCalledWith();
});
