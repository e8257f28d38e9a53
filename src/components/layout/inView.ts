import { createContext, useContext } from 'react';

/** False inside a hidden tab or a covered screen. */
export const InViewContext = createContext(true);

export const useInView = () => useContext(InViewContext);
