import { registerRootComponent } from 'expo';

import App from './App';
import { answerPressesInBackground } from './src/store/reminderPresses';

answerPressesInBackground();
registerRootComponent(App);
