import { BrandScreen, BrandTitle } from '../../components/layout/BrandScreen';

export function ToolsTabScreen() {
  return <BrandScreen header={<BrandTitle title="Tools" />} />;
}
