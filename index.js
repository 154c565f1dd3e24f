import './global.css';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { getApiUrl } from './config';
import { createNativeDeviceServices } from './platform/native';
import { createHttpParsingService } from './services/parsing/httpParsingService';

const apiUrl = getApiUrl();
const deviceServices = createNativeDeviceServices(apiUrl);
const parsingService = createHttpParsingService(apiUrl);

function Root() {
  return <App deviceServices={deviceServices} apiUrl={apiUrl} parsingService={parsingService} />;
}

AppRegistry.registerComponent(appName, () => Root);
