import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import { setUpBrowser } from './src/services/browser/start';

void preventAutoHideAsync();
setUpBrowser();
registerRootComponent(App);
