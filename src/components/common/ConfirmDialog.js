import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '../../constants/strings';
import { useStyles } from '../../context/PaletteContext';
import { useIsMotionReduced } from '../../context/ReducedMotionContext';
import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import { GUTTER, radii } from '../../theme/metrics';
import { Button } from './Button';
import { MessageBody, MessageTitle } from './Message';

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  const titleRef = useScreenReaderFocus(isVisible);
  const insetStyle = { paddingTop: insets.top, paddingBottom: insets.bottom };

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onCancel}
    >
      <View style={[styles.scrim, insetStyle]}>
        <View
          collapsable={false}
          onAccessibilityEscape={onCancel}
          style={styles.dialog}
        >
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.message}
          >
            <MessageTitle ref={titleRef} accessible variant="caption">
              {title}
            </MessageTitle>
            <MessageBody>{message}</MessageBody>
          </ScrollView>
          <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
          <Button
            variant="neutral"
            label={commonStrings.cancel}
            onPress={onCancel}
          />
        </View>
      </View>
    </Modal>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    scrim: {
      backgroundColor: palette.scrim,
      flex: 1,
      justifyContent: 'center',
    },
    dialog: {
      backgroundColor: palette.surface,
      borderColor: palette.border,
      borderRadius: radii.card,
      borderWidth: 1,
      flexShrink: 1,
      gap: 8,
      margin: GUTTER,
      padding: 20,
    },
    message: { gap: 8, paddingBottom: 12 },
  });
