import { t } from 'i18next';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import { LoadingView } from '@/components/common/LoadingView';

interface Props {
  /** Undefined until it has been read. */
  data: unknown;
  error?: unknown;
  refetch?(): void;
}

/** Stands for a selection that is being read, or that holds nothing. */
export function NoThings({ data, error, refetch }: Props) {
  if (data === undefined) return <LoadingView error={error} onRetry={refetch} />;
  return (
    <EmptyMessage
      icon="grid-outline"
      title={t('progress.wall.missingTitle')}
      body={t('progress.wall.missingBody')}
    />
  );
}
