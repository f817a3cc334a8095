import './platform/polyfills';
import {createServices} from './platform/createServices';
import {registerScreens} from './platform/navigation/registerScreens';
import {createStore} from './store/createStore';
import {launchApp} from './store/thunks/launchApp';

const services = createServices();
const store = createStore(services);

registerScreens(services, store);
store.dispatch(launchApp());
