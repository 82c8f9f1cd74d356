import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Provider } from 'react-redux';
import { deleteExpiredExports } from '../store/exports/exportStorage';
import { type AppStore, loadStore } from '../store/loadStore';
import { startSongWorkflow } from '../store/workflow/startSongWorkflow';
import { useServices } from './ServicesContext';

/** Renders its children, and hides the splash screen, once the persisted state has loaded. */
export function StoreProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => {
    loadStore(services)
      .then(setStore, showBoundary)
      .finally(services.hideSplashScreen);
  }, [services, showBoundary]);

  useEffect(() => store?.dispatch(startSongWorkflow(store.subscribe)), [store]);

  useEffect(() => {
    // A failed cleanup is repeated before the next export.
    store?.dispatch(deleteExpiredExports()).catch(() => {});
  }, [store]);

  return store && <Provider store={store}>{children}</Provider>;
}
