import Flashlight from 'lucide-react-native/icons/flashlight';
import QrCode from 'lucide-react-native/icons/qr-code';
import Signpost from 'lucide-react-native/icons/signpost';
import { settingsStrings } from '../../constants/strings';
import { useServices } from '../../context/ServicesContext';
import { useLenses } from '../../hooks/useLenses';
import { useRecordFields } from '../../hooks/useRecordFields';
import { selectLens } from '../../services/scanner/lenses';
import { ListCard } from '../common/Card';
import { SwitchRow } from './SwitchRow';

export function GuidanceSettings({ cameraFacing }) {
  const fields = useRecordFields(useServices().guidance);
  const lens = selectLens(useLenses(), cameraFacing);

  return (
    <ListCard>
      <SwitchRow
        icon={Signpost}
        title={settingsStrings.directions}
        description={settingsStrings.directionsDescription}
        {...fields.isDirectionEnabled}
      />
      <SwitchRow
        icon={QrCode}
        title={settingsStrings.qrSummary}
        description={settingsStrings.qrSummaryDescription}
        {...fields.isQrSummaryEnabled}
      />
      <SwitchRow
        icon={Flashlight}
        title={settingsStrings.autoTorch}
        description={settingsStrings.autoTorchDescription}
        isAvailable={lens?.hasTorch ?? false}
        {...fields.isAutoTorchEnabled}
      />
    </ListCard>
  );
}
