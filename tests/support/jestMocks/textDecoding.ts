import { jest } from '@jest/globals';

// Where it sees Node's Buffer, @exodus/bytes takes TextDecoder to be Node's too. Here that is
// Expo's, which knows only UTF-8. So the library is loaded as on a phone, which has no Buffer.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/encoding.js');
globalThis.Buffer = Buffer;
