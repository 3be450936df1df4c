import { useState } from 'react';
import { Keyboard } from 'react-native';
import { FilterChips } from '../../components/common/Chip';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { SearchField } from '../../components/common/SearchField';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { LightGrid } from '../../components/reference/LightGrid';
import { LightList } from '../../components/reference/LightList';
import { ListToolbar } from '../../components/reference/ListToolbar';
import { ManualNotice } from '../../components/reference/ManualNotice';
import { APP_IMAGES } from '../../content/appImages';
import { WARNING_LIGHT_INDEX } from '../../content/search/searchContent';
import {
  SEVERITIES,
  WARNING_LIGHTS,
  findWarningLight,
} from '../../content/warningLights';
import { useSearchResults } from '../../hooks/useSearchResults';

const SEVERITY_OPTIONS = [
  { value: null, label: 'All' },
  ...Object.entries(SEVERITIES).map(([value, { label }]) => ({ value, label })),
];

export function WarningLightsScreen({ navigation }) {
  const [query, setQuery] = useState('');
  const [severity, setSeverity] = useState(null);
  const [isGrid, setIsGrid] = useState(false);
  const results = useSearchResults(WARNING_LIGHT_INDEX, query);
  const lights = (
    results?.map(({ id }) => findWarningLight(id)) ?? WARNING_LIGHTS
  ).filter(light => severity === null || light.severity === severity);

  function openLight(lightId) {
    Keyboard.dismiss();
    navigation.navigate('WarningLight', { lightId });
  }

  /** Clears the severity filter, because a driver does not know the severity of an unknown light. */
  function changeQuery(text) {
    setQuery(text);
    setSeverity(null);
  }

  function showAllSymbols() {
    Keyboard.dismiss();
    changeQuery('');
    setIsGrid(true);
  }

  function renderLights() {
    if (lights.length === 0) {
      return (
        <ScrollBody>
          <EmptyState
            image={APP_IMAGES.emptySearch}
            title="No light matches"
            message="Try its color and shape, such as “yellow triangle,” or find it by sight."
            action={{
              label: 'Show all symbols',
              icon: 'view-grid-outline',
              onPress: showAllSymbols,
            }}
          />
          <ManualNotice />
        </ScrollBody>
      );
    }
    const sharedProps = {
      lights,
      footer: <ManualNotice />,
      onOpenLight: openLight,
    };
    return isGrid ? (
      <LightGrid {...sharedProps} />
    ) : (
      <LightList
        isRanked={results !== null}
        filterKey={`${severity}:${query}`}
        {...sharedProps}
      />
    );
  }

  return (
    <Screen
      title="Warning lights"
      actions={
        <IconButton
          icon={isGrid ? 'format-list-bulleted' : 'view-grid-outline'}
          label={isGrid ? 'Show as a list' : 'Show as a grid'}
          onPress={() => setIsGrid(!isGrid)}
        />
      }
    >
      <ListToolbar>
        <SearchField
          label="Describe the light"
          placeholder="Describe it: turtle, red battery…"
          value={query}
          onChangeText={changeQuery}
        />
        <FilterChips
          label="Severity"
          options={SEVERITY_OPTIONS}
          value={severity}
          onChange={setSeverity}
        />
      </ListToolbar>
      {renderLights()}
    </Screen>
  );
}
