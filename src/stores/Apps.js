import {compareStructural, observable} from 'mobx';
import {flow, getEnv, types} from 'mobx-state-tree';
import {createNameRanker, normalizeName, rankItems} from '../utils/name_search';
import {createSearchIndex} from '../utils/search_index';
import {isBlank} from '../utils/text';

export const APP_LIST_STATUSES = {
  loading: 'loading',
  ready: 'ready',
  failed: 'failed',
};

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
      types.enumeration(Object.values(APP_LIST_STATUSES)),
      APP_LIST_STATUSES.loading,
    ),
    /** Increases when the loaded app info may be out of date. */
    infoRevision: 0,
  })
  .volatile(() => ({
    installedApps: [],
    searchIndex: createSearchIndex(app => normalizeName(app.label)),
    /** Maps a package name to {label, iconUri}, or to null when it is gone. */
    appInfos: observable.map({}, {deep: false}),
  }))
  .views(self => ({
    /** Returns the apps of packageNames in that order, except uninstalled ones. */
    findApps(packageNames) {
      return packageNames.flatMap(
        name => self.installedApps.find(app => app.packageName === name) ?? [],
      );
    },
    searchApps(query) {
      if (isBlank(query)) {
        return self.installedApps;
      }
      const entries = self.searchIndex.getEntries(self.installedApps);
      return rankItems(self.installedApps, entries, createNameRanker(query));
    },
  }))
  .actions(self => {
    const {apps, logFailure} = getEnv(self);
    const requestedPackages = new Set();

    return {
      loadApps: flow(function* () {
        if (self.listStatus === APP_LIST_STATUSES.failed) {
          self.listStatus = APP_LIST_STATUSES.loading;
        }
        try {
          self.installedApps = prepareApps(yield apps.listApps());
          self.listStatus = APP_LIST_STATUSES.ready;
        } catch (error) {
          logFailure('listApps', error);
          self.listStatus = APP_LIST_STATUSES.failed;
        }
      }),

      prepareSearch() {
        self.searchIndex.getEntries(self.installedApps);
      },

      releaseSearch() {
        self.searchIndex.releaseEntries();
      },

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
        if (!compareStructural(self.appInfos.get(packageName), appInfo)) {
          self.appInfos.set(packageName, appInfo);
        }
      },

      /** Views that mount from now on load their app info again. */
      expireAppInfos() {
        requestedPackages.clear();
      },

      /** Mounted views load it again too. */
      invalidateAppInfos() {
        self.expireAppInfos();
        self.infoRevision += 1;
      },
    };
  });
