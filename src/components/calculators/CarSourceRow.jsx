import { useCataloguePicker } from '../../hooks/useCataloguePicker';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

/** Names the car that fills the vehicle fields of `form`, and opens the catalogue to try another. */
export function CarSourceRow({ form }) {
  const openCatalogue = useCataloguePicker(form.applyCatalogueCar);
  return (
    <RowGroup>
      <ListRow {...describeCar(form)} onPress={() => openCatalogue()} />
    </RowGroup>
  );
}

function describeCar({ catalogueCar, garageVehicle }) {
  if (catalogueCar) {
    return {
      icon: 'car-search',
      title: `${catalogueCar.year} ${catalogueCar.make} ${catalogueCar.model}`,
      subtitle: 'Not saved. Try another car',
    };
  }
  if (garageVehicle) {
    return {
      icon: 'car-electric',
      title: garageVehicle.name,
      subtitle: 'Try another car',
    };
  }
  return {
    icon: 'car-search',
    title: 'Pick a car',
    subtitle: 'Fills in EPA figures. Nothing is saved.',
  };
}
