import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { View } from 'react-native';
import { phrases, settingsStrings } from '../../constants/strings';
import { useServices } from '../../context/ServicesContext';
import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';

export function ResetSetting() {
  const { settings, guidance, settingsFeedback } = useServices();
  const [dialogState, setDialogState] = useState('unopened');
  const buttonRef = useScreenReaderFocus(dialogState === 'closed');

  function handleConfirm() {
    settings.resetValues();
    guidance.resetValues();
    setDialogState('closed');
    settingsFeedback.speakFeedback(phrases.settingsReset);
  }

  return (
    <View>
      <Button
        ref={buttonRef}
        variant="dangerOutline"
        icon={RotateCcw}
        label={settingsStrings.reset}
        onPress={() => setDialogState('open')}
      />
      <ConfirmDialog
        isVisible={dialogState === 'open'}
        title={settingsStrings.resetTitle}
        message={settingsStrings.resetMessage}
        confirmLabel={settingsStrings.resetConfirm}
        onConfirm={handleConfirm}
        onCancel={() => setDialogState('closed')}
      />
    </View>
  );
}
