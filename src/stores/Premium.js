import {flow, getEnv, types} from 'mobx-state-tree';
import {createSingleRecordModel} from './models/SingleRecord';
import {entitlementSchema} from './schemas/premium';

const UNAVAILABLE_RESULT = {status: 'unavailable'};

/** Stores the entitlement, and runs purchases through the billing service. */
export const PremiumStore = createSingleRecordModel({
  key: 'entitlement',
  recordSchema: entitlementSchema,
  // A damaged entitlement may have been Premium, so it counts as unverified.
  prepareRecord: (record, {isDamaged}) =>
    isDamaged ? {...record, verifiedAt: null} : record,
})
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
    /** False while the entitlement is unreadable, or was damaged and not verified since. */
    get isTierKnown() {
      return (
        self.isReady &&
        (self.records.length === 0 || self.record.verifiedAt !== null)
      );
    },
  }))
  .actions(self => {
    const {billing, clock, logFailure} = getEnv(self);

    const runOperation = flow(function* (operation) {
      if (self.operation) {
        return;
      }
      self.operation = operation;
      self.lastOutcome = null;
      const result = yield billing[operation]().catch(error => {
        logFailure(operation, error);
        return UNAVAILABLE_RESULT;
      });
      yield self.applyPurchaseResult(result);
      self.operation = null;
      self.lastOutcome = {operation, status: result.status};
    });

    return {
      /** Only 'purchased' and 'not_owned' change the entitlement. */
      applyPurchaseResult: flow(function* ({status, productId, purchaseToken}) {
        yield self.loadRecords();
        const verifiedAt = clock.getWallTimeMs();
        if (status === 'pending') {
          self.isPurchasePending = true;
        } else if (status === 'purchased') {
          self.isPurchasePending = false;
          self.updateRecord(
            {
              premium: true,
              productId,
              purchaseToken,
              verifiedAt,
            },
            {isSilent: true},
          );
        } else if (status === 'not_owned') {
          self.isPurchasePending = false;
          if (self.isActive || !self.isTierKnown) {
            self.updateRecord(
              {
                premium: false,
                productId: null,
                purchaseToken: null,
                verifiedAt,
              },
              {isSilent: true},
            );
          }
        }
      }),

      loadPrice: flow(function* () {
        self.priceStatus = 'loading';
        const product = yield billing
          .getProduct()
          .catch(error => logFailure('getProduct', error));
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
