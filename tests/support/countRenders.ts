// Import this ahead of React's renderer, which looks for the DevTools hook once, as it loads.

/** React's tags for function, class, forwardRef and memo components. */
const COMPONENT_TAGS = [0, 1, 11, 15];
const PERFORMED_WORK = 1;

/** The names of the components that rendered for a commit, found as React DevTools finds them. */
function rendered(first, names = []) {
  for (let fiber = first; fiber; fiber = fiber.sibling) {
    const { alternate, child, flags, tag, type } = fiber;
    if (COMPONENT_TAGS.includes(tag) && (!alternate || flags & PERFORMED_WORK)) {
      names.push(type.displayName ?? (type.render ?? type).name);
    }
    if (child !== alternate?.child) rendered(child, names);
  }
  return names;
}

let commits = null;

globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  renderers: new Map(),
  inject: () => 1,
  onCommitFiberRoot: (_renderer, root) => commits?.push(rendered(root.current)),
};

/** For each commit that `act` causes, the components that rendered. */
export async function commitsOf(act) {
  const seen = (commits = []);
  await act();
  commits = null;
  return seen;
}
