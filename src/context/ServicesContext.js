import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { startServices } from '../services/startServices';
import { useAdapters } from './AdaptersContext';

const ServicesContext = createContext(null);

export function ServicesProvider({ children }) {
  const adapters = useAdapters();
  const [services, setServices] = useState(null);

  useEffect(() => {
    const startedServices = startServices(adapters);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        startedServices.handleForeground();
      }
    });
    setServices(startedServices);
    return () => {
      subscription.remove();
      startedServices.dispose();
    };
  }, [adapters]);

  return (
    services && <ServicesContext value={services}>{children}</ServicesContext>
  );
}

export function useServices() {
  return useContext(ServicesContext);
}
