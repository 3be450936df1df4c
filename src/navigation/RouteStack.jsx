import { createNativeStackNavigator } from '@react-navigation/native-stack';

const Stack = createNativeStackNavigator();

/** Every screen draws its own header. */
const SCREEN_OPTIONS = { headerShown: false };

/**
 * A native stack whose first route is its initial one. `routes` maps each route name to a function
 * that returns the screen, so that Metro's inline requires load a screen's code on its first visit.
 */
export function RouteStack({ routes }) {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {Object.entries(routes).map(([name, getComponent]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Stack.Navigator>
  );
}
