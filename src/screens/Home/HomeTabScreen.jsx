import { BrandScreen, BrandTitle } from '../../components/layout/BrandScreen';

export function HomeTabScreen() {
  return <BrandScreen header={<BrandTitle title="Home" />} />;
}
