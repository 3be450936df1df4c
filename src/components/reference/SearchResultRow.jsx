import { CONNECTORS } from '../../content/connectors';
import { createExcerpt } from '../../content/search/excerpts';
import { findWarningLight } from '../../content/warningLights';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Typography } from '../common/Typography';
import { ConnectorFace } from './ConnectorFace';
import { HighlightedText } from './HighlightedText';
import { LightSymbol } from './LightSymbol';
import { RESULT_TYPES } from './searchResultTypes';

const TILE_SIZE = 44;

export function SearchResultRow({ result, onPress }) {
  const { type, id, title, text, matchedTerms } = result;
  return (
    <ListRow
      leading={<ResultTile type={type} id={id} />}
      overline={RESULT_TYPES[type].getOverline(id)}
      title={<HighlightedText text={title} matchedTerms={matchedTerms} />}
      hasChevron={false}
      onPress={onPress}
    >
      <Typography variant="caption" color="onSurfaceVariant" numberOfLines={3}>
        <HighlightedText
          text={createExcerpt(text, matchedTerms)}
          matchedTerms={matchedTerms}
        />
      </Typography>
    </ListRow>
  );
}

function ResultTile({ type, id }) {
  switch (type) {
    case 'warningLight':
      return <LightSymbol light={findWarningLight(id)} size={TILE_SIZE} />;
    case 'connector':
      return (
        <ConnectorFace
          connector={CONNECTORS.find(connector => connector.id === id)}
          size={TILE_SIZE}
        />
      );
    default:
      return (
        <IconTile icon={RESULT_TYPES[type].getIcon(id)} size={TILE_SIZE} />
      );
  }
}
