import { t } from 'i18next';
import type { Mood } from '@/domain/journal/content';

export const moodName = (mood: number) => t(`journal.moods.level${mood as Mood}`);
