import { registerRootComponent } from 'expo';
import App from './App';
import { createNativeAdapters } from './src/native/adapters';

const adapters = createNativeAdapters();

function Root() {
  return <App adapters={adapters} />;
}

registerRootComponent(Root);
