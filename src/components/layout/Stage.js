import { StyleSheet, View } from 'react-native';

/** Takes a screen's spare height and centres the blob in it. */
export default function Stage({ style, children }) {
  return <View style={[styles.stage, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
