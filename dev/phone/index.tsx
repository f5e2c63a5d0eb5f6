import { AppRegistry } from 'react-native';

import { App } from '../../App';
import { name as appName } from '../../app.json';
import { createNativeServices } from '../../src/platform/native';
import { FakeBilling } from '../app/fakes/FakeBilling';

const services = { ...createNativeServices(), billing: new FakeBilling() };

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
