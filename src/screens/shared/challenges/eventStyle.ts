import type { Tones } from '@/domain/tiles/patterns';

interface EventStyle {
  /** Takes the hero card's place, and is as dark, so that the same text can stand on it. */
  ground: string;
  /** A tile still to come, on that ground. */
  faint: string;
  tones: Tones;
  pattern: number;
}

export const EVENT_STYLES = {
  january: { ground: '#1F3448', faint: '#364D63', tones: ['#4F86B0', '#7BA6B8'], pattern: 7 },
  spring: { ground: '#263D28', faint: '#3E583F', tones: ['#66954F', '#CC7F8E'], pattern: 4 },
  summer: { ground: '#123F44', faint: '#2B5A5F', tones: ['#2E9599', '#D69C2F'], pattern: 9 },
  autumn: { ground: '#532617', faint: '#6F3F2D', tones: ['#C4592B', '#B98A2C'], pattern: 0 },
  holidays: { ground: '#4C1C29', faint: '#693643', tones: ['#B93E4C', '#3F8560'], pattern: 5 },
} satisfies Record<string, EventStyle>;

/** Takes an id such as `spring-2027`. An event that only a later release knows looks like autumn. */
export const eventStyle = (eventId: string | null): EventStyle =>
  (EVENT_STYLES as Record<string, EventStyle>)[eventId?.replace(/-\d+$/, '') ?? ''] ??
  EVENT_STYLES.autumn;
