import { useStore } from 'zustand';
import { spoken } from './spoken';

/** The React Compiler keeps what `t` returned, so this is the `key` of whatever shows words. */
export const useLanguage = () => useStore(spoken);
