import { Platform } from 'react-native';

/** A phone gives each paragraph its own direction. A browser has to be told to. */
export const OWN_DIRECTION: object = Platform.select({
  web: { unicodeBidi: 'plaintext' },
  default: {},
});
