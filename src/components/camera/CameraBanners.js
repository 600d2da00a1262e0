import Flashlight from 'lucide-react-native/icons/flashlight';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { cameraStrings, phrases } from '../../constants/strings';
import { useServices } from '../../context/ServicesContext';
import { useObjectSearch } from '../../hooks/useObjectSearch';
import { useStore } from '../../hooks/useStore';
import { NoticeBanner } from '../common/NoticeBanner';
import { Pill } from '../common/Pill';
import { Badge } from './Badge';
import { QrBanner } from './QrBanner';
import { PausedBadge } from './StatusMessage';

export function CameraBanners({ bannerText, hasPausedBadge }) {
  const { cameraSession, notices } = useServices();
  const { isTorchOn } = useStore(cameraSession);
  const noticeText = useStore(notices).visibleText;
  const { targetName } = useObjectSearch();

  return (
    <>
      {hasPausedBadge && <PausedBadge />}
      {targetName && (
        <Badge
          icon={ScanSearch}
          tone="accent"
          text={phrases.formatSearchTarget(targetName)}
        />
      )}
      {bannerText && <QrBanner text={bannerText} />}
      {noticeText && <NoticeBanner text={noticeText} />}
      {isTorchOn && <Pill icon={Flashlight} text={cameraStrings.torchOn} />}
    </>
  );
}
