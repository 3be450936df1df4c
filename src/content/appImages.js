/** Hero images are 350 x 120 points; the other scenes are 240 x 160. */
export const APP_IMAGES = {
  mark: require('../../assets/images/brand/mark.png'),
  heroCharging: require('../../assets/images/app/hero-charging.png'),
  heroCar: require('../../assets/images/app/hero-car.png'),
  emptyGarage: require('../../assets/images/app/empty-garage.png'),
  emptyCharging: require('../../assets/images/app/empty-charging.png'),
  emptyTrips: require('../../assets/images/app/empty-trips.png'),
  emptyMaintenance: require('../../assets/images/app/empty-maintenance.png'),
  emptyBookmarks: require('../../assets/images/app/empty-bookmarks.png'),
  emptySearch: require('../../assets/images/app/empty-search.png'),
  recovery: require('../../assets/images/app/recovery.png'),
  backup: require('../../assets/images/app/backup.png'),
};
