import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '../../components/common/Button';
import { CenteredActionLayout } from '../../components/common/CenteredActionLayout';
import { IconTile } from '../../components/common/IconTile';
import { MessageBody, MessageTitle } from '../../components/common/Message';
import { errorStrings } from '../../constants/strings';
import { useErrorPrompt } from '../../hooks/useErrorPrompt';
import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';

export function AppErrorScreen({ resetErrorBoundary }) {
  const buttonRef = useScreenReaderFocus(true);
  useErrorPrompt();

  return (
    <CenteredActionLayout
      header={
        <>
          <IconTile icon={TriangleAlert} tone="danger" size={88} />
          <MessageTitle>{errorStrings.title}</MessageTitle>
        </>
      }
      action={
        <Button
          ref={buttonRef}
          isLarge
          icon={RefreshCw}
          label={errorStrings.restart}
          onPress={resetErrorBoundary}
        />
      }
    >
      <MessageBody>{errorStrings.description}</MessageBody>
    </CenteredActionLayout>
  );
}
