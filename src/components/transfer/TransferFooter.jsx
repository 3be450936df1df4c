import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { ProgressBar } from '../common/ProgressBar';
import { Typography } from '../common/Typography';
import { ScreenFooter } from '../layout/ScreenFooter';

/** A screen's footer. While there is `progress`, a bar replaces its `children`. */
export function TransferFooter({ progress, children }) {
  if (!progress) {
    return children ? <ScreenFooter>{children}</ScreenFooter> : null;
  }
  return (
    <ScreenFooter>
      <View style={styles.progress}>
        <Typography aria-live="polite" variant="label">
          {`${progress.label}…`}
        </Typography>
        <ProgressBar fraction={progress.fraction} label={progress.label} />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: 52, justifyContent: 'center', gap: SPACING.sm },
});
