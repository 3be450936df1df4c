import { BookmarksScreen } from '../../screens/Reference/BookmarksScreen';
import { ConnectorsScreen } from '../../screens/Reference/ConnectorsScreen';
import { GalleryScreen } from '../../screens/Reference/GalleryScreen';
import { GlossaryScreen } from '../../screens/Reference/GlossaryScreen';
import { ImageViewerScreen } from '../../screens/Reference/ImageViewerScreen';
import { MoreTabScreen } from '../../screens/Reference/MoreTabScreen';
import { RoadHelpChecklistScreen } from '../../screens/Reference/RoadHelpChecklistScreen';
import { RoadHelpScreen } from '../../screens/Reference/RoadHelpScreen';
import { SearchScreen } from '../../screens/Reference/SearchScreen';
import { WarningLightScreen } from '../../screens/Reference/WarningLightScreen';
import { WarningLightsScreen } from '../../screens/Reference/WarningLightsScreen';
import { RouteStack } from '../RouteStack';

const TAB_ROUTES = { More: () => MoreTabScreen };

export const MORE_FULL_SCREEN_ROUTES = {
  Search: () => SearchScreen,
  WarningLights: () => WarningLightsScreen,
  WarningLight: () => WarningLightScreen,
  RoadHelp: () => RoadHelpScreen,
  RoadHelpChecklist: () => RoadHelpChecklistScreen,
  Connectors: () => ConnectorsScreen,
  Glossary: () => GlossaryScreen,
  Gallery: () => GalleryScreen,
  ImageViewer: () => ImageViewerScreen,
  Bookmarks: () => BookmarksScreen,
};

export function MoreStack() {
  return <RouteStack routes={TAB_ROUTES} />;
}
