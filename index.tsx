import { registerRootComponent } from 'expo';

import { createDeviceServices } from './src/services/device/deviceServices';
import { App } from './src/shell/App';
import { createStores } from './src/stores/StoresContext';

const services = createDeviceServices();
const stores = createStores(services);

registerRootComponent(() => <App services={services} stores={stores} />);
