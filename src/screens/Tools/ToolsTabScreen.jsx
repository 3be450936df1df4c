import { Fragment } from 'react';
import { Disclaimer } from '../../components/calculators/Disclaimer';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { SectionHeading } from '../../components/common/SectionHeading';
import { BrandScreen, BrandTitle } from '../../components/layout/BrandScreen';
import CALCULATORS from '../../content/calculators.json';
import { useActiveVehicle } from '../../hooks/useVehicle';

const GROUPS = [
  { id: 'charging', title: 'Charging', tone: 'neutral' },
  { id: 'driving', title: 'Driving', tone: 'success' },
  { id: 'owning', title: 'Owning', tone: 'warning' },
];

export function ToolsTabScreen({ navigation }) {
  const vehicle = useActiveVehicle();
  const subtitle = vehicle
    ? `Filled in from ${vehicle.name}`
    : 'No EV yet? Try any model inside a calculator.';

  return (
    <BrandScreen header={<BrandTitle title="Tools" subtitle={subtitle} />}>
      {GROUPS.map(group => (
        <Fragment key={group.id}>
          <SectionHeading>{group.title}</SectionHeading>
          <RowGroup>
            {CALCULATORS.filter(
              calculator => calculator.group === group.id,
            ).map(({ id, title, summary, icon }) => (
              <ListRow
                key={id}
                icon={icon}
                tone={group.tone}
                title={title}
                subtitle={summary}
                onPress={() =>
                  navigation.navigate('Calculator', { calculatorId: id })
                }
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      <Disclaimer>
        Results are estimates from what you enter, for planning and learning.
        Check your manual, local charging rules and current incentive terms.
      </Disclaimer>
    </BrandScreen>
  );
}
