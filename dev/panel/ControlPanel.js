import { useStore } from '../../src/hooks/useStore';
import { DeviceControls } from './DeviceControls';
import { SourceControls } from './SourceControls';
import { Transcript } from './Transcript';

function Indicator({ label, isActive, value = isActive ? 'on' : 'off' }) {
  return (
    <li data-active={isActive}>
      {label}: {value}
    </li>
  );
}

export function ControlPanel({ controls, outputs }) {
  const { errorMessage } = useStore(controls);
  const {
    isCameraOn,
    isTorchOn,
    isWakeLockHeld,
    vibrationCount,
    backListeners,
    transcript,
  } = useStore(outputs);
  // As on Android, the latest listener consumes the press.
  const backListener = backListeners.at(-1);

  return (
    <>
      <h1>Lensuara preview</h1>
      <SourceControls controls={controls} />
      {errorMessage && <p role="alert">{errorMessage}</p>}

      <h2>Phone</h2>
      <DeviceControls controls={controls} />
      <div className="columns">
        <button disabled={!backListener} onClick={() => backListener()}>
          Android back button
        </button>
      </div>
      <ul className="indicators">
        <Indicator label="Camera" isActive={isCameraOn} />
        <Indicator label="Torch" isActive={isTorchOn} />
        <Indicator label="Wake lock" isActive={isWakeLockHeld} />
        <Indicator
          label="Vibrations"
          isActive={vibrationCount > 0}
          value={vibrationCount}
        />
      </ul>

      <h2>Speech, newest first</h2>
      <Transcript entries={transcript} />
    </>
  );
}
