import Gauge from 'lucide-react-native/icons/gauge';
import { phrases, settingsStrings } from '../../constants/strings';
import { useServices } from '../../context/ServicesContext';
import { SPEECH_RATE_OPTIONS } from '../../services/settings/records';
import { formatDecimal } from '../../utils/formatDecimal';
import { Stepper } from './Stepper';

export function SpeechRateSetting({ value, onChange }) {
  const { speakFeedback } = useServices().settingsFeedback;

  function handleChange(speechRate) {
    onChange(speechRate);
    speakFeedback(phrases.speechRateSample);
  }

  return (
    <Stepper
      icon={Gauge}
      title={settingsStrings.speechRate}
      description={settingsStrings.speechRateDescription}
      options={SPEECH_RATE_OPTIONS}
      value={value}
      valueText={`${formatDecimal(value)}×`}
      spokenValue={`${formatDecimal(value)} ${settingsStrings.times}`}
      onChange={handleChange}
      testID="speech-rate"
    />
  );
}
