import { registerRootComponent } from 'expo';

import { createDeviceServices } from './src/services/device/deviceServices';
import { App } from './src/shell/App';

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
