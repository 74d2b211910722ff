import { setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import { language } from '../src/utils/i18n/translate';
import { App } from '../src/views/App';
import './page.css';

setWorkerUrl(workerUrl);
document.documentElement.lang = language();
AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
