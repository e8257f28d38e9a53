import { useRead } from '../hooks/useRead';

export const usePastImports = () =>
  useRead(['imports'], ({ imports }) => imports.list()).data ?? [];
