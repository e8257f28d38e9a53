import { registerRootComponent } from 'expo';
import { createRoot } from './src/startup/createRoot';
import { deviceSetup } from './src/startup/deviceSetup';

registerRootComponent(createRoot(deviceSetup));
