import type { Ref } from 'react';
import type { View } from 'react-native';

/** A phone moves the focus into a new screen or dialog, and back, by itself. */
export const useFocusScope: (preferred?: string) => Ref<View> | undefined = () => undefined;
