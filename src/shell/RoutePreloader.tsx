import type { ExpoRoot } from 'expo-router';
import { useEffect, type ComponentProps } from 'react';

/** Long enough for the notes list to be drawn. */
const START_DELAY_MS = 500;
/** The gap between routes, in which a tap is handled. */
const ROUTE_INTERVAL_MS = 50;

/** Evaluates each route's modules after launch, which its first opening would otherwise wait for. */
export function RoutePreloader({
  routes,
}: {
  routes: ComponentProps<typeof ExpoRoot>['context'];
}): null {
  useEffect(() => {
    const timers = routes
      .keys()
      .map((key, index) =>
        setTimeout(() => routes(key), START_DELAY_MS + index * ROUTE_INTERVAL_MS),
      );
    return () => timers.forEach(clearTimeout);
  }, [routes]);
  return null;
}
