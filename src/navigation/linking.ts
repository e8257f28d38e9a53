import {
  findFocusedRoute,
  getActionFromState,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  StackActions,
} from '@react-navigation/native';
import type { Routes } from '@/screens/routes';
import { BASE_PATH } from './basePath';
import { OTHER_TABS, STACK_PATHS } from './paths';

/** React Navigation drops Home's closing slash, which would put it outside the service worker's scope. */
const withinScope = (path: string) => (path === BASE_PATH ? `${BASE_PATH}/` : path);

/** A link to one of these opens over a form that is already there, whose typing it would replace. */
const FORMS = ['ItemEdit', 'Pile', 'Decide'];

const tabPaths = Object.fromEntries(OTHER_TABS.map((name) => [name, name.toLowerCase()]));

/** A screen about stored items has their list behind it, and not Home. */
const isAboutItems = ({ name, params = {} }: { name: string; params?: object }) =>
  name === 'ItemGroup' || (name === 'ItemEdit' ? 'id' : 'itemId') in params;

export const linking: LinkingOptions<Routes> = {
  prefixes: ['declutter://'],
  getPathFromState: (state, config) => withinScope(getPathFromState(state, config)),
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const route = state && findFocusedRoute(state);
    if (route?.path) Object.assign(route, { path: withinScope(route.path) });
    if (route && isAboutItems(route))
      Object.assign(state.routes[0]!, { state: { routes: [{ name: 'Items' }] } });
    return state;
  },
  getActionFromState(state, config) {
    const { name = '', params } = findFocusedRoute(state) ?? {};
    // The library's type lists only the common actions, though it dispatches any.
    const push = StackActions.push(name, params) as never;
    return FORMS.includes(name) ? push : getActionFromState(state, config);
  },
  config: {
    path: BASE_PATH || undefined,
    // A screen opened by a link still has the tabs behind it.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: { Home: '', ...tabPaths } }, ...STACK_PATHS },
  },
};
