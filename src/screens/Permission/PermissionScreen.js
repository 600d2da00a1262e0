import Camera from 'lucide-react-native/icons/camera';
import Settings from 'lucide-react-native/icons/settings';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/common/Button';
import { CenteredActionLayout } from '../../components/common/CenteredActionLayout';
import { MessageBody, MessageTitle } from '../../components/common/Message';
import { NoticeBanner } from '../../components/common/NoticeBanner';
import { BrandMark } from '../../components/permission/BrandMark';
import { FeatureList } from '../../components/permission/FeatureList';
import { permissionStrings, phrases } from '../../constants/strings';
import { useServices } from '../../context/ServicesContext';
import { useFontScale, useHasLargeText } from '../../hooks/useFontScale';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { usePermissionPrompt } from '../../hooks/usePermissionPrompt';
import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import { useStore } from '../../hooks/useStore';

// The height at which the mark, title and description fit above the button.
const FULL_HEADER_MIN_HEIGHT = 760;

export function PermissionScreen() {
  const { permission, notices } = useServices();
  const { status, isRequestPending } = useStore(permission);
  const isBlocked = status === 'blocked';
  const noticeText = useStore(notices).visibleText;
  const isScreenActive = useIsScreenActive();
  const buttonRef = useScreenReaderFocus(isScreenActive);
  const hasLargeText = useHasLargeText();
  const isCompact =
    useWindowDimensions().height / useFontScale() < FULL_HEADER_MIN_HEIGHT;
  const isFeatureListVisible = !isCompact || (!isBlocked && !noticeText);
  usePermissionPrompt({
    isEnabled: isScreenActive && !isRequestPending,
    isBlocked,
  });

  return (
    <CenteredActionLayout
      header={
        <>
          {!hasLargeText && <BrandMark isCompact={isCompact} />}
          <MessageTitle>{permissionStrings.title}</MessageTitle>
          {!isCompact && (
            <MessageBody>{permissionStrings.description}</MessageBody>
          )}
        </>
      }
      action={
        <Button
          ref={buttonRef}
          isLarge
          icon={isBlocked ? Settings : Camera}
          label={
            isBlocked ? permissionStrings.openSettings : permissionStrings.allow
          }
          onPress={permission.requestAccess}
        />
      }
    >
      {isBlocked && <NoticeBanner text={phrases.permissionBlocked} />}
      {noticeText && <NoticeBanner text={noticeText} />}
      {isFeatureListVisible && <FeatureList />}
    </CenteredActionLayout>
  );
}
