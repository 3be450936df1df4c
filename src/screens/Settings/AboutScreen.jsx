import { StyleSheet } from 'react-native';
import { version } from '../../../package.json';
import { BrandMark } from '../../components/common/BrandMark';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { SectionHeading } from '../../components/common/SectionHeading';
import { Typography } from '../../components/common/Typography';
import { BrandSurface } from '../../components/layout/BrandSurface';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { RADII, SPACING } from '../../config/layout';
import LICENSES from '../../content/licenses.json';

export function AboutScreen() {
  return (
    <Screen title="About">
      <ScrollBody tabIndex={0}>
        <BrandSurface style={styles.banner}>
          <BrandMark variant="title" markSize={36} />
          <Typography color="onHeaderVariant">{`The EV owner's guide · Version ${version}`}</Typography>
        </BrandSurface>

        <SectionHeading>Disclaimer</SectionHeading>
        <Card>
          <Typography>
            Calculator and log results are estimates based on what you enter,
            for planning and education only.
          </Typography>
          <Typography>
            Your car's own messages and its manufacturer's manual come first.
            Use qualified service and a qualified electrician, follow local
            charging rules, and check current incentive requirements before you
            rely on them.
          </Typography>
        </Card>

        <SectionHeading>Privacy</SectionHeading>
        <Card>
          <Typography>
            Ohmward has no account, ads, purchases or analytics. It asks for no
            permissions and never connects to the internet. No data is collected
            or shared.
          </Typography>
          <Typography>
            Your data leaves this phone only in a file that you save yourself.
            It is not part of your phone's cloud backup, so save a backup before
            you change phones.
          </Typography>
        </Card>

        <SectionHeading>Data, fonts and licenses</SectionHeading>
        <RowGroup>
          {LICENSES.assets.map(({ name, credit, license }) => (
            <ListRow
              key={name}
              title={name}
              subtitle={`${credit}\n${license}`}
            />
          ))}
          {Object.entries(LICENSES.librariesByLicense).map(
            ([license, names]) => (
              <ListRow
                key={license}
                title={`Libraries under the ${license} License`}
                subtitle={names.join('\n')}
              />
            ),
          )}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: SPACING.xs,
    padding: SPACING.screen,
    borderRadius: RADII.result,
  },
});
