import { StyleSheet, View } from 'react-native';
import { Icon } from '../common/Icon';
import { Typography } from '../common/Typography';

export function Disclaimer({ children }) {
  return (
    <View style={styles.row}>
      <Icon name="information-outline" size={17} />
      <Typography
        variant="caption"
        color="onSurfaceVariant"
        style={styles.text}
      >
        {children}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  text: { flex: 1 },
});
