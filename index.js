import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { App } from './App';
import { getApiUrl } from './src/config/apiUrl';
import { createDeviceServices } from './src/services/deviceServices';

const services = createDeviceServices({ apiUrl: getApiUrl() });

SplashScreen.preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
