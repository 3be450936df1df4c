import { Fragment } from 'react';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { SectionHeading } from '../../components/common/SectionHeading';
import { BrandScreen, BrandTitle } from '../../components/layout/BrandScreen';
import { RoadsideLinks } from '../../components/reference/RoadsideLinks';
import { SearchLink } from '../../components/reference/SearchLink';

const MENU_GROUPS = {
  'Look it up': [
    {
      route: 'Glossary',
      icon: 'book-alphabet',
      subtitle: 'EV terms in plain English',
    },
    {
      route: 'Gallery',
      icon: 'image-multiple',
      subtitle: 'Every picture in the guide',
    },
    {
      route: 'Bookmarks',
      icon: 'bookmark',
      subtitle: 'Sections you have saved',
    },
  ],
  'Your progress': [
    {
      route: 'Roadmap',
      icon: 'flag-checkered',
      tone: 'success',
      subtitle: 'From buying to daily driving',
    },
    {
      route: 'Achievements',
      icon: 'trophy',
      tone: 'warning',
      subtitle: 'What you have earned so far',
    },
  ],
  App: [
    {
      route: 'Settings',
      icon: 'cog',
      subtitle: 'Theme, units, prices and backup',
    },
  ],
};

export function MoreTabScreen({ navigation }) {
  return (
    <BrandScreen
      header={
        <>
          <BrandTitle
            title="More"
            subtitle="Quick answers, with or without a signal"
          />
          <SearchLink onPress={() => navigation.navigate('Search')} />
        </>
      }
    >
      <RoadsideLinks />
      {Object.entries(MENU_GROUPS).map(([heading, links]) => (
        <Fragment key={heading}>
          <SectionHeading>{heading}</SectionHeading>
          <RowGroup>
            {links.map(({ route, ...rowProps }) => (
              <ListRow
                key={route}
                title={route}
                onPress={() => navigation.navigate(route)}
                {...rowProps}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </BrandScreen>
  );
}
