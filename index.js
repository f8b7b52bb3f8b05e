import { registerRootComponent } from 'expo';
import { App } from './App';
import { createApi } from './src/api/createApi';
import { createConnection } from './src/api/createConnection';
import { readFirebaseSettings } from './src/config/firebaseSettings';
import { createServices } from './src/services/createServices';

// The operator's MediaStore and PushService adapters go here; docs/deployment.md describes both.
const adapters = { mediaStore: null, pushService: null };

// Services are created outside React, because the background location task mounts no views.
const { settings, missingSettings } = readFirebaseSettings();
const services = settings && createServices({ api: createApi(createConnection(settings)), ...adapters });

const ProductionApp = () => <App services={services} missingSettings={missingSettings} />;

registerRootComponent(ProductionApp);
