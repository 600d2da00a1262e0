import { useStore } from '../../src/hooks/useStore';
import { setPermissionInSystemSettings } from '../appState';
import { CHECKBOXES, SELECTS } from '../controls';
import { Select } from './Select';

export function DeviceControls({ controls }) {
  const state = useStore(controls);

  return (
    <>
      {['rotation', 'camera', 'permissionAnswer'].map(name => (
        <Select
          key={name}
          name={name}
          {...SELECTS[name]}
          value={state[name]}
          onChange={value => controls.setState({ [name]: value })}
        />
      ))}
      <Select
        name="permission"
        {...SELECTS.permission}
        value={state.permission}
        onChange={value => setPermissionInSystemSettings(controls, value)}
      />
      <div className="columns">
        {Object.entries(CHECKBOXES).map(([name, label]) => (
          <label key={name}>
            <input
              type="checkbox"
              name={name}
              checked={state[name]}
              onChange={() => controls.setState({ [name]: !state[name] })}
            />{' '}
            {label}
          </label>
        ))}
      </div>
    </>
  );
}
