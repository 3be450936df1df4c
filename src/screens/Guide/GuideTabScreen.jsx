import { BrandScreen, BrandTitle } from '../../components/layout/BrandScreen';

export function GuideTabScreen() {
  return <BrandScreen header={<BrandTitle title="Guide" />} />;
}
