import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createDeviceServices } from './src/platform/deviceServices';

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
