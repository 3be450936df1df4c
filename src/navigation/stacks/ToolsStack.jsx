import { CalculatorScreen } from '../../screens/Tools/CalculatorScreen';
import { ToolsTabScreen } from '../../screens/Tools/ToolsTabScreen';
import { RouteStack } from '../RouteStack';

const TAB_ROUTES = { Tools: () => ToolsTabScreen };

export const TOOLS_FULL_SCREEN_ROUTES = { Calculator: () => CalculatorScreen };

export function ToolsStack() {
  return <RouteStack routes={TAB_ROUTES} />;
}
