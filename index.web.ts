/* eslint-disable @typescript-eslint/no-require-imports -- the moment of loading is the point */
import '@/preview/address';

// A microtask later, so that the bundle's outermost function is off the stack: react-native-web
// throws and catches as it loads, and V8 would parse the whole bundle again to locate that frame.
queueMicrotask(() => {
  require('expo-router/entry');
  // A page has no background task. Starting now has the verdict ready for the first render.
  void require('@/state/instance').advisor.refresh();
});
