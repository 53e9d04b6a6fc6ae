import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import colors from '../constants/colors';
import spacing from '../constants/spacing';
import Notice from './Notice';

function renderToast({ type, text1, isVisible }) {
  return (
    isVisible && (
      <View style={styles.toast}>
        <Notice tone={type} isAlert style={[styles.notice, { borderColor: colors[type] }]}>
          {text1}
        </Notice>
      </View>
    )
  );
}

const TOAST_RENDERERS = { success: renderToast, error: renderToast };

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_RENDERERS} topOffset={insets.top + 72} />;
}

const styles = StyleSheet.create({
  toast: { width: '100%', paddingHorizontal: spacing.lg },
  notice: { borderWidth: 1 },
});
