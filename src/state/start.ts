import { refreshInBackground } from '@/services/background';
import { reports } from '@/services/reports';
import { advisor } from './instance';

// Registering fails when Background App Refresh is off. Each foreground still refreshes.
refreshInBackground(() => advisor.refresh('wake')).catch(() => reports.send('notification-failed'));
