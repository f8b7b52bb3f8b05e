import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';
import { App } from '../App';
import { createApi } from '../src/api/createApi';
import { createConnection } from '../src/api/createConnection';
import { createServices } from '../src/services/createServices';
import { DemoSignIn } from './DemoSignIn';
import { getEnvironmentOfApp } from './environment.mjs';
import { createBrowserMediaStore } from './standIns/browserMediaStore.mjs';
import { createInAppPush } from './standIns/inAppPush.mjs';
import { createPhoneMediaStore } from './standIns/phoneMediaStore';

const isBrowser = Platform.OS === 'web';
const environment = getEnvironmentOfApp(isBrowser ? window.location.host : Constants.expoConfig.hostUri);
const { host, ports, projectId, getUrl } = environment;

const connection = createConnection({ projectId, apiKey: 'emulator', appId: 'emulator' });
connectAuthEmulator(connection.auth, getUrl('auth'), { disableWarnings: true });
connectFirestoreEmulator(connection.firestore, host, ports.firestore);
connectFunctionsEmulator(connection.functions, host, ports.functions);

const services = createServices({
  api: createApi(connection),
  mediaStore: isBrowser ? createBrowserMediaStore(getUrl('standIns')) : createPhoneMediaStore(),
  pushService: createInAppPush(),
});

const SignInFooter = ({ email }) => <DemoSignIn email={email} inboxUrl={getUrl('standIns')} />;
const DevApp = () => <App services={services} SignInFooter={SignInFooter} />;

registerRootComponent(DevApp);
