import {createRoot} from 'react-dom/client';
import {createStore} from '../store/createStore';
import {launchApp} from '../store/thunks/launchApp';
import {applyFontScale} from './applyFontScale';
import {StackHost} from './navigation/StackHost';
import {configureStandIns, getConfig} from './stand-ins/config';
import {createServices} from './stand-ins/createServices';

const services = createServices();
const store = createStore(services);

// For the browser's console and for scripts.
Object.assign(window, {configureStandIns, services, store});

applyFontScale(getConfig().fontScale ?? 1);
createRoot(document.getElementById('root')!).render(
  <StackHost services={services} store={store} />,
);
store.dispatch(launchApp());
