import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/layout';
import { IconButton } from '../common/IconButton';

export function SearchButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="magnify"
      label="Search"
      color="onHeader"
      onPress={() => navigation.navigate('Search')}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { margin: -SPACING.md, marginLeft: 0 },
});
