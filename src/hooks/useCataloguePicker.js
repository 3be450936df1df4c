import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/**
 * Returns a function that opens the catalogue search. The search returns its result in a route
 * parameter, and `onPick` receives it as the fields of toVehicleFields.
 */
export function useCataloguePicker(onPick) {
  const navigation = useNavigation();
  const route = useRoute();
  const pickedVehicle = route.params?.catalogueVehicle;
  const handlePick = useEffectEvent(onPick);

  useEffect(() => {
    if (pickedVehicle) {
      handlePick(pickedVehicle);
    }
  }, [pickedVehicle]);

  return () =>
    navigation.navigate('FindVehicle', { returnRouteName: route.name });
}
