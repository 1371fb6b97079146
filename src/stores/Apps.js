import {observable} from 'mobx';
import {flow, getEnv, types} from 'mobx-state-tree';
import {createSearch} from '../utils/search';

const appSearch = createSearch(app => app.label);

/** Sorts apps by label, and marks those that share one. */
function prepareApps(apps) {
  const {compare} = new Intl.Collator(undefined, {
    numeric: true,
    sensitivity: 'base',
  });
  const sortedApps = apps
    .map(app => ({...app, label: app.label.trim()}))
    .sort((first, second) => compare(first.label, second.label));
  const hasLabel = (app, label) =>
    app !== undefined && compare(app.label, label) === 0;
  return sortedApps.map((app, index) => ({
    ...app,
    hasSharedLabel:
      hasLabel(sortedApps[index - 1], app.label) ||
      hasLabel(sortedApps[index + 1], app.label),
  }));
}

export const AppsStore = types
  .model('Apps', {
    listStatus: types.optional(
      types.enumeration(['loading', 'ready', 'failed']),
      'loading',
    ),
    /** Increases when the loaded app info may be out of date. */
    infoRevision: 0,
  })
  .volatile(() => ({
    installedApps: [],
    /** Maps a package name to {label, iconUri}, or to null when it is gone. */
    appInfos: observable.map({}, {deep: false}),
  }))
  .views(self => ({
    searchApps(query) {
      return appSearch.filterItems(self.installedApps, query);
    },
  }))
  .actions(self => {
    const {apps, logFailure} = getEnv(self);
    const requestedPackages = new Set();

    return {
      loadApps: flow(function* () {
        if (self.listStatus === 'failed') {
          self.listStatus = 'loading';
        }
        try {
          self.installedApps = prepareApps(yield apps.listApps());
          self.listStatus = 'ready';
        } catch (error) {
          logFailure('listApps', error);
          self.listStatus = 'failed';
        }
      }),

      loadAppInfo: flow(function* (packageName) {
        if (requestedPackages.has(packageName)) {
          return;
        }
        requestedPackages.add(packageName);
        try {
          self.setAppInfo(packageName, yield apps.getApp(packageName));
        } catch (error) {
          logFailure('getApp', error);
          requestedPackages.delete(packageName);
        }
      }),

      setAppInfo(packageName, appInfo) {
        self.appInfos.set(packageName, appInfo);
      },

      invalidateAppInfos() {
        requestedPackages.clear();
        self.infoRevision += 1;
      },
    };
  });
