import { SEVERITIES } from '../../content/warningLights';
import { Badge } from '../common/Badge';

export function SeverityBadge({ severity }) {
  const { label, icon, tone } = SEVERITIES[severity];
  return <Badge label={label} icon={icon} tone={tone} />;
}
