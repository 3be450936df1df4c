import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../config/layout';
import { useContentStyle } from '../../hooks/useContentStyle';

/** The scrolling content of a Screen: one column with even gaps. */
export function ScrollBody({ hasAddButton, ...scrollViewProps }) {
  const contentStyle = useContentStyle(hasAddButton);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.content]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
