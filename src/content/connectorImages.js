/**
 * Maps a connector's `imageId` to a 160 x 160 point drawing of its plug face.
 * Power pins are lime, signal pins pale blue, ground pins white and empty
 * positions dashed.
 */
export const CONNECTOR_IMAGES = {
  'type-1': require('../../assets/images/connectors/type-1.png'),
  'type-2': require('../../assets/images/connectors/type-2.png'),
  ccs1: require('../../assets/images/connectors/ccs1.png'),
  ccs2: require('../../assets/images/connectors/ccs2.png'),
  nacs: require('../../assets/images/connectors/nacs.png'),
  chademo: require('../../assets/images/connectors/chademo.png'),
  'gb-t': require('../../assets/images/connectors/gb-t.png'),
};
