import { createContext, use } from 'react';
import { createStore, useStore } from 'zustand';

/**
 * False inside a hidden tab or a covered screen. It is a store, so that a screen which comes or
 * goes renders only the parts that ask.
 */
export const InViewContext = createContext(createStore(() => true));

export const useInView = () => useStore(use(InViewContext));

export const IsTabContext = createContext(false);
