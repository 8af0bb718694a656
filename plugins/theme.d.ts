export * from '../src/theme';
