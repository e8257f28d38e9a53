import type { ReminderLink } from '@/application/nudges/notifications';
import type { NavigationRef } from '../../routes';

/** Opens the screen that a tapped notification is about, and does nothing else. */
export function openReminder(navigation: NavigationRef, link: ReminderLink) {
  if (!navigation.isReady()) {
    const stop = navigation.addListener('ready', () => {
      stop();
      openReminder(navigation, link);
    });
  } else if (link.to === 'summary') navigation.navigate('RunSummary', { id: link.runId });
  else if (link.to === 'home') navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  else navigation.navigate('Challenge', { type: link.to === 'game' ? 'minimalist30' : 'seasonal' });
}
