import { refreshInBackground } from '@/services/background';
import { reports } from '@/services/reports';
import { advisor } from './instance';

// If registering fails, each foreground still refreshes.
refreshInBackground(() => advisor.refresh('wake')).catch(() => reports.send('notification-failed'));
