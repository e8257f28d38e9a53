import * as shared from './common';
import { home } from './home';
import { nudges } from './nudges';
import { ring } from './ring';

/** What Home's frame can show. A browser loads the rest with the other screens. */
export const firstTexts = { ...shared, home, nudges, ring };
