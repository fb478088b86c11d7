import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, useContext, useEffect, useState } from 'react';

import { createQueryCache } from '../services/createQueryCache';
import { createUserServices } from '../services/createUserServices';
import { useServices } from './ServicesContext';

const UserContext = createContext(null);

/** Holds everything that belongs to the signed-in user. Mount it with `key={userId}`. */
export function UserProvider({ userId, children }) {
  const services = useServices();
  const [user] = useState(() => createUserServices(services, userId));
  const [queryCache] = useState(() => createQueryCache(user.storage));

  useEffect(() => {
    user.start();
    return () => {
      user.stop();
    };
  }, [user]);

  return (
    <UserContext value={user}>
      <PersistQueryClientProvider {...queryCache}>{children}</PersistQueryClientProvider>
    </UserContext>
  );
}

/** Returns the result of `createUserServices` for the signed-in user. */
export function useUser() {
  return useContext(UserContext);
}
