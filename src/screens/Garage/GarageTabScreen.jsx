import { BrandScreen, BrandTitle } from '../../components/layout/BrandScreen';

export function GarageTabScreen() {
  return <BrandScreen header={<BrandTitle title="Garage" />} />;
}
