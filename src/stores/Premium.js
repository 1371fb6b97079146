import {flow, getEnv, types} from 'mobx-state-tree';
import {createSingleRecordModel} from './models/Collection';
import {entitlementSchema} from './models/schemas';

const UNAVAILABLE_RESULT = {status: 'unavailable'};

/** Stores the entitlement, and runs purchases through the billing service. */
export const PremiumStore = createSingleRecordModel(
  'entitlement',
  entitlementSchema,
)
  .props({
    priceStatus: types.optional(
      types.enumeration(['loading', 'ready', 'unavailable']),
      'loading',
    ),
    price: types.maybeNull(types.string),
    operation: types.maybeNull(types.enumeration(['buy', 'restore'])),
    isPurchasePending: false,
  })
  .volatile(() => ({
    /** {operation, status} of the last finished buy or restore, or null. */
    lastOutcome: null,
  }))
  .views(self => ({
    get isActive() {
      return self.record.premium;
    },
    /** False while the free tier stands in for an entitlement that could not be read. */
    get isTierKnown() {
      const isTrusted =
        self.records.length > 0
          ? self.record.verifiedAt !== null
          : !self.isDamaged;
      return self.isReady && isTrusted;
    },
  }))
  .actions(self => {
    const {billing, clock} = getEnv(self);

    const runOperation = flow(function* (operation) {
      if (self.operation) {
        return;
      }
      self.operation = operation;
      self.lastOutcome = null;
      const result = yield billing[operation]().catch(() => UNAVAILABLE_RESULT);
      yield self.applyPurchaseResult(result);
      self.operation = null;
      self.lastOutcome = {operation, status: result.status};
    });

    return {
      // A result from the store is newer than an entitlement that is read later.
      mergeStoredRecords(storedRecords) {
        return self.records.length > 0 ? self.records : storedRecords;
      },

      // A damaged entitlement becomes one without verifiedAt, since an empty
      // collection would read as the free tier and let clips be evicted.
      rewriteRecords() {
        return self.writeRecords([self.record]);
      },

      /** Only 'purchased' and 'not_owned' change the entitlement. */
      applyPurchaseResult: flow(function* ({status, productId, purchaseToken}) {
        yield self.load();
        const verifiedAt = clock.getWallTimeMs();
        if (status === 'pending') {
          self.isPurchasePending = true;
        } else if (status === 'purchased') {
          self.isPurchasePending = false;
          self.updateRecord({
            premium: true,
            productId,
            purchaseToken,
            verifiedAt,
          });
        } else if (status === 'not_owned') {
          self.isPurchasePending = false;
          if (self.isActive || !self.isTierKnown) {
            self.updateRecord({
              premium: false,
              productId: null,
              purchaseToken: null,
              verifiedAt,
            });
          }
        }
      }),

      loadPrice: flow(function* () {
        self.priceStatus = 'loading';
        const product = yield billing.getProduct().catch(() => null);
        self.price = product?.price ?? null;
        self.priceStatus = product ? 'ready' : 'unavailable';
      }),

      buyPremium() {
        return runOperation('buy');
      },

      restorePremium() {
        return runOperation('restore');
      },

      clearOutcome() {
        self.lastOutcome = null;
      },
    };
  });
