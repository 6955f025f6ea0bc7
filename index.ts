import { registerRootComponent } from 'expo';

import { createApp } from './src/App';
import { createDeviceServices } from './src/services/deviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');
}

registerRootComponent(createApp(createDeviceServices(apiUrl)));
