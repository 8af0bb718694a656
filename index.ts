// First, because it keeps the messages of uncaught errors out of crash reports.
import '@/services/reports';
import 'expo-router/entry';
import '@/state/start';
