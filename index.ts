import 'expo-router/entry';
import '@/state/start';
