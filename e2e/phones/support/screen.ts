/**
 * Fabric's side of React: it keeps the tree that React commits, and sends events back up, as
 * objects that `intoBundle` has made the bundle's own.
 */
export function fabric(intoBundle) {
  const instances = new Map();
  const laidOut = new Set();
  let roots = [];
  let dispatch;

  const copy = (node, children, props = {}) => ({
    ...node,
    children,
    props: { ...node.props, ...props },
  });
  const send = (node, type, event = {}) =>
    dispatch(instances.get(node.tag), type, intoBundle({ target: node.tag, ...event }));

  /** There is no layout here, so every view that asks is told that it fills the screen. */
  function reportLayout() {
    const frame = { x: 0, y: 0, width: 390, height: 700 };
    for (const node of flatten(roots, () => true)) {
      if (laidOut.has(node.tag)) continue;
      laidOut.add(node.tag);
      if (node.name === 'RNCSafeAreaProvider') {
        send(node, 'topInsetsChange', {
          insets: { top: 24, bottom: 24, left: 0, right: 0 },
          frame,
        });
      } else if (node.props.onLayout) send(node, 'topLayout', { layout: frame });
    }
  }

  const manager = {
    createNode(tag, name, _root, props, instance) {
      instances.set(tag, instance);
      // Reanimated checks for this key on a node that it animates.
      return { tag, name, props: props ?? {}, children: [], REANIMATED_MAGIC_KEY: true };
    },
    cloneNodeWithNewProps: (node, props) => copy(node, [...node.children], props),
    cloneNodeWithNewChildren: (node) => copy(node, []),
    cloneNodeWithNewChildrenAndProps: (node, props) => copy(node, [], props),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child),
    completeRoot(_root, committed) {
      roots = committed;
      setImmediate(reportLayout);
    },
    registerEventHandler: (handler) => (dispatch = handler),
    unstable_getCurrentEventPriority: () => 0,
    unstable_DefaultEventPriority: 0,
    unstable_DiscreteEventPriority: 1,
    unstable_ContinuousEventPriority: 2,
    unstable_IdleEventPriority: 3,
  };
  return { manager, send, inFront: () => flatten(roots, isInFront) };
}

function flatten(nodes, keeps, parent?) {
  return nodes
    .filter((node) => keeps(node, parent))
    .flatMap((node) => [node, ...flatten(node.children, keeps, node)]);
}

function isInFront(node, parent) {
  const isCovered = parent?.name === 'RNSScreenStack' && node !== parent.children.at(-1);
  return !isCovered && node.props.display !== 'none' && node.props.activityState !== 0;
}

export function textOf(node) {
  if (node.name === 'RCTRawText') return node.props.text;
  return node.children
    .map(textOf)
    .filter(Boolean)
    .join(/Text$/.test(node.name) ? '' : ' ');
}

export const nameOf = (node) => node.props.accessibilityLabel ?? textOf(node);
