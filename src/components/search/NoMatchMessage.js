import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';
import { searchStrings } from '../../constants/strings';
import { IconTile } from '../common/IconTile';
import { MessageBody, MessageTitle } from '../common/Message';

export function NoMatchMessage() {
  return (
    <View style={styles.message}>
      <IconTile icon={SearchX} size={72} />
      <MessageTitle variant="heading">{searchStrings.emptyTitle}</MessageTitle>
      <MessageBody>{searchStrings.emptyAdvice}</MessageBody>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: 12, paddingTop: 32 },
});
