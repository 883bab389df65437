/** Entry point of the browser preview. It passes browser stand-ins for the device services. */
import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';

import { App } from '../src/App';
import { browserDeviceServices } from './fakes/browserDeviceServices';

// The bottom sheet's input calls this method, which react-native-web lacks.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.activeElement,
});

const config = {
  apiUrl: localStorage.getItem('dev.apiUrl') ?? 'http://127.0.0.1:8000',
};
const rootElement = document.getElementById('root');
if (rootElement) {
  createRoot(rootElement).render(
    <App services={browserDeviceServices} config={config} />,
  );
}
