import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';
import App from '../App';
import { startAppStateSimulation } from './appState';
import { createControlStore } from './controls';
import { createOutputStore } from './outputs';
import { ControlPanel } from './panel/ControlPanel';
import { createStandIns } from './standIns';
import { startTextScaling } from './textScaling';

const controls = createControlStore(new URLSearchParams(location.search));
const outputs = createOutputStore();
const adapters = createStandIns({ controls, outputs });

startAppStateSimulation(controls);
startTextScaling(controls);
registerRootComponent(() => <App adapters={adapters} />);
createRoot(document.getElementById('panel')).render(
  <ControlPanel controls={controls} outputs={outputs} />,
);
