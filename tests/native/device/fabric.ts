/** The tree of views that React commits, which can be read and touched but is never laid out. */
import { inert } from './inert';

interface View {
  tag: number;
  props: Record<string, any>;
  children: View[];
  fiber: unknown;
}

export const SCREEN = { width: 390, height: 844 };
export const SAFE_AREA = {
  frame: { x: 0, y: 0, ...SCREEN },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

let roots: View[] = [];
let dispatch: (fiber: unknown, type: string, event: object) => void;

const measured = (_view: View, done: (...frame: number[]) => void) =>
  done(0, 0, SCREEN.width, SCREEN.height, 0, 0);

export const fabric = inert({
  createNode(tag: number, name: string, _root: number, props: object, fiber: unknown) {
    // The provider draws nothing until its view has reported the insets.
    if (name === 'RNCSafeAreaProvider')
      setTimeout(dispatch, 16, fiber, 'topInsetsChange', SAFE_AREA);
    return { tag, props: { ...props }, children: [], fiber };
  },
  cloneNodeWithNewChildren: (view: View, children: View[] = []) => ({ ...view, children }),
  cloneNodeWithNewProps: (view: View, props: object) => ({
    ...view,
    props: { ...view.props, ...props },
  }),
  cloneNodeWithNewChildrenAndProps: (view: View, props: object) => ({
    ...view,
    props: { ...view.props, ...props },
    children: [],
  }),
  appendChild: (parent: View, child: View) => void parent.children.push(child),
  createChildSet: () => [],
  appendChildToSet: (set: View[], child: View) => void set.push(child),
  completeRoot: (_root: number, set: View[]) => void (roots = set),
  registerEventHandler: (handler: typeof dispatch) => void (dispatch = handler),
  measure: measured,
  measureInWindow: measured,
  unstable_DefaultEventPriority: 0,
  unstable_DiscreteEventPriority: 1,
  unstable_ContinuousEventPriority: 2,
  unstable_IdleEventPriority: 3,
});

const within = (views: View[]): View[] => views.flatMap((view) => [view, ...within(view.children)]);

export const testIds = (): string[] => within(roots).flatMap(({ props }) => props.testID ?? []);

function find(testId: string) {
  const view = within(roots).findLast(({ props }) => props.testID === testId);
  if (!view) throw new Error(`There is no ${testId} among: ${testIds().join(', ')}`);
  return view;
}

export const textOf = (testId: string) =>
  within([find(testId)])
    .flatMap(({ props }) => props.text ?? [])
    .join('\n');

/** A finger down and up, through React Native's own responder system. */
export function tap(testId: string) {
  const { fiber, tag } = find(testId);
  const touch = { identifier: 0, target: tag, pageX: 1, pageY: 1, timestamp: Date.now() };
  dispatch(fiber, 'topTouchStart', { ...touch, touches: [touch], changedTouches: [touch] });
  dispatch(fiber, 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] });
}
