import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { APP_IMAGES } from '../../content/appImages';
import { BrandMark } from '../common/BrandMark';
import { Button } from '../common/Button';
import { Illustration } from '../common/Illustration';
import { Typography } from '../common/Typography';
import { BrandTitle } from '../layout/BrandScreen';
import { SearchButton } from './SearchButton';

/** Home's header while the garage is empty. */
export function WelcomeHeader() {
  const navigation = useNavigation();
  return (
    <>
      <View style={styles.toolbar}>
        <BrandMark />
        <SearchButton />
      </View>
      <BrandTitle title={'Feel at home\nin your EV'} />
      <Illustration source={APP_IMAGES.heroCharging} width={350} height={120} />
      <Typography variant="caption" color="onHeaderVariant">
        Add your car once and every calculator fills itself in. Everything stays
        on this phone.
      </Typography>
      <Button
        variant="action"
        icon="plus"
        label="Add your EV"
        onPress={() => navigation.navigate('VehicleEdit')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACING.xs,
  },
});
