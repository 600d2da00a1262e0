import Timer from 'lucide-react-native/icons/timer';
import { settingsStrings } from '../../constants/strings';
import { INTERVAL_OPTIONS } from '../../services/settings/records';
import { Stepper } from './Stepper';

export function IntervalSetting({ value, onChange }) {
  return (
    <Stepper
      icon={Timer}
      title={settingsStrings.interval}
      description={settingsStrings.intervalDescription}
      options={INTERVAL_OPTIONS}
      value={value}
      valueText={String(value)}
      unit={settingsStrings.seconds}
      spokenValue={`${value} ${settingsStrings.seconds}`}
      onChange={onChange}
      testID="interval"
    />
  );
}
