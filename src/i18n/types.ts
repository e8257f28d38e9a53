import type { StarterNames } from '@/domain/starters';

/** What every device knows of a language, whichever one it speaks. */
export interface Language {
  /** In the language itself. */
  name: string;
  /** Each finds its category on any device, so a released name must not change. */
  categories: StarterNames;
  uncategorised: string;
  /** English has none: it comes with the code, and stands in when a download fails. */
  load?(): Promise<{ texts: object }>;
}
