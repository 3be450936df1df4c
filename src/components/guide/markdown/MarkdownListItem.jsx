import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { FONTS } from '../../../config/typography';
import { useReaderTextStyle } from '../../../hooks/useReaderTextStyle';
import { ReaderText } from '../ReaderText';

const MARKER_WIDTH_EM = 1.5;

export function MarkdownListItem({ marker, children }) {
  const { fontSize } = useReaderTextStyle();
  const { fontScale } = useWindowDimensions();
  const minWidth = fontSize * fontScale * MARKER_WIDTH_EM;
  return (
    <View role="listitem" style={styles.item}>
      <ReaderText color="accent" style={[styles.marker, { minWidth }]}>
        {marker}
      </ReaderText>
      <ReaderText style={styles.text}>{children}</ReaderText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row' },
  marker: { fontFamily: FONTS.extraBold },
  text: { flex: 1 },
});
