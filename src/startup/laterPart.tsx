import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { App } from '@/application/app';
import type { Features } from '@/application/features';
import { openJournal } from '@/application/journal/journal';
import { PaperScope } from '@/components/layout/PaperScope';
import type { LaterPart } from '@/navigation/later';
import { laterScreens } from '@/navigation/laterScreens';
import { FeaturesContext } from '@/screens/shared/hooks/useApp';
import { createPhotoFiles } from '@/services/device/photoFiles';
import { startChallenges } from './extras/challenges';
import { startPhotos } from './extras/photos';
import { startPremium } from './extras/premium';
import { startSync } from './extras/sync';
import { startTransfer } from './extras/transfer';

/** The one lazy entry point. With two, the bundler would load all that they share up front. */
export function startLaterPart(app: App): LaterPart {
  const queries = new QueryClient({
    defaultOptions: {
      // Reads are local: they work offline, and only a write makes one stale.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 600_000, retry: 1 },
    },
  });
  app.onChange(() => void queries.invalidateQueries());

  const photos = startPhotos(app, createPhotoFiles());
  const extras: Features = {
    challenges: startChallenges(app),
    premium: startPremium(app),
    journal: openJournal(app),
    photos,
    transfer: startTransfer(app, photos.files),
    sync: startSync(app, photos.files),
  };

  const Providers = ({ children }: { children: ReactNode }) => (
    <QueryClientProvider client={queries}>
      <FeaturesContext value={extras}>
        <PaperScope>{children}</PaperScope>
      </FeaturesContext>
    </QueryClientProvider>
  );
  return { screens: laterScreens, Providers };
}
