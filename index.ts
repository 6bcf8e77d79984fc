import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { presentAppPicker } from './src/features/apps/appPickerRequest';
import { presentAccessibilityDisclosure } from './src/features/apps/disclosureRequest';
import { createPlatformPorts } from './src/platform/createPlatformPorts';
import { setNativeAppearance } from './src/platform/nativeAppearance';
import { createAppServices } from './src/services/createAppServices';

const { ports, components } = createPlatformPorts({
  presentAppPicker,
  presentAccessibilityDisclosure,
});
const services = createAppServices(ports);

// A background launch for new health data mounts no component, so the services start here.
void services.start();

registerRootComponent(() => createElement(App, { services, components, setNativeAppearance }));
