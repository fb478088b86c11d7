import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { createDevServices } from './createDevServices';
import { DevRoot } from './DevRoot';

const { services, controls } = createDevServices();

// End-to-end tests and the debugger's console drive the stand-ins through this object.
globalThis.saharDev = { services, ...controls };

registerRootComponent(() => <DevRoot services={services} controls={controls} />);
