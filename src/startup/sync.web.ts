export { withoutSync as startSync } from '@/application/sync/unavailable';
