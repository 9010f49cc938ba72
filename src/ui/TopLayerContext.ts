import { createContext } from 'react';

/** False on an inactive screen, and on a screen or sheet that has a sheet above it. */
export const TopLayerContext = createContext(true);
