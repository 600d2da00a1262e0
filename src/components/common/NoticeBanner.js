import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { Banner } from './Banner';
import { LargeText } from './LargeText';

export function NoticeBanner({ text }) {
  return (
    <Banner icon={TriangleAlert} tone="notice">
      <LargeText variant="description" style={styles.text}>
        {text}
      </LargeText>
    </Banner>
  );
}

const styles = StyleSheet.create({
  text: { fontWeight: '600' },
});
