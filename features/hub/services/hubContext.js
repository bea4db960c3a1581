import { createContext } from 'react';

export const HubContext = createContext(null);
