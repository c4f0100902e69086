import { navigationRef, open, type PushedRoutes } from './routes';

/** `onReturn` runs if the user comes straight back, and not if they go anywhere else. */
export function openAndReturn<Name extends keyof PushedRoutes>(
  name: Name,
  params: PushedRoutes[Name],
  onReturn: () => void,
): void {
  const originKey = navigationRef.getCurrentRoute()?.key;
  open(name, params);
  const stopListening = navigationRef.addListener('state', () => {
    const route = navigationRef.getCurrentRoute();
    if (route?.name === name) return;
    stopListening();
    if (route?.key === originKey) onReturn();
  });
}
