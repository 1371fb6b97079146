import {flow, getEnv, getRoot} from 'mobx-state-tree';
import {PURCHASE_STATUSES} from '../utils/service_outcomes';
import {createSingleRecordModel} from './models/SingleRecord';
import {entitlementSchema, PAYMENT_STATES} from './schemas/premium';

export const PRICE_STATUSES = {
  loading: 'loading',
  ready: 'ready',
  unavailable: 'unavailable',
};

/** Each value is the name of a method of the billing service. */
export const BILLING_OPERATIONS = {buy: 'buy', restore: 'restore'};

/** Stores the entitlement, and runs purchases through the billing service. */
export const PremiumStore = createSingleRecordModel({
  key: 'entitlement',
  recordSchema: entitlementSchema,
  // A damaged entitlement may have been Premium, so it counts as unverified.
  prepareRecord: (record, {isDamaged}) =>
    isDamaged ? {...record, verifiedAt: null} : record,
})
  .volatile(() => ({
    priceStatus: PRICE_STATUSES.loading,
    price: null,
    /** The running one of BILLING_OPERATIONS, or null. */
    operation: null,
    /** {operation, status} of the last finished operation, or null. */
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
    get hasLapsed() {
      return self.record.hasLapsed;
    },
    get hasUnacknowledgedLapse() {
      return self.hasLapsed && !self.record.isLapseAcknowledged;
    },
    get isPaymentPending() {
      return self.record.paymentState === PAYMENT_STATES.pending;
    },
    get isPaymentDeclined() {
      return self.record.paymentState === PAYMENT_STATES.declined;
    },
    /** True while Premium may still become active without another action. */
    get isPurchaseInProgress() {
      return self.isPaymentPending || self.operation !== null;
    },
  }))
  .actions(self => {
    const {billing, clock, logFailure} = getEnv(self);
    const {system} = getRoot(self);

    // The user requests no write here, so a failure shows only UnwrittenNotice.
    const updateEntitlement = changes =>
      self.updateRecord(changes, {isSilent: true});

    const storeReply = changes =>
      updateEntitlement({...changes, verifiedAt: clock.getWallTimeMs()});

    function applyNotOwned() {
      // Play can answer from a stale cache, so Premium ends only while the user
      // can see the notice. Each start of the Activity queries again.
      if (!system.display.isActivityVisible || !self.isReady) {
        return;
      }
      if (self.isActive || !self.isTierKnown || self.isPaymentPending) {
        storeReply({
          premium: false,
          productId: null,
          purchaseToken: null,
          hasLapsed: self.hasLapsed || self.isActive,
          paymentState: self.isPaymentPending
            ? PAYMENT_STATES.declined
            : PAYMENT_STATES.none,
        });
      }
    }

    const runOperation = flow(function* (operation) {
      if (self.operation) {
        return;
      }
      self.clearOutcome();
      self.operation = operation;
      const result = yield billing[operation]().catch(error => {
        logFailure(operation, error);
        return {status: PURCHASE_STATUSES.unavailable};
      });
      yield self.applyPurchaseResult(result);
      self.operation = null;
      self.lastOutcome = {operation, status: result.status};
    });

    return {
      applyPurchaseResult: flow(function* ({status, productId, purchaseToken}) {
        yield self.loadRecords();
        if (status === PURCHASE_STATUSES.purchased) {
          storeReply({
            premium: true,
            productId,
            purchaseToken,
            paymentState: PAYMENT_STATES.none,
            hasLapsed: false,
            isLapseAcknowledged: false,
          });
        } else if (status === PURCHASE_STATUSES.pending && !self.isActive) {
          storeReply({paymentState: PAYMENT_STATES.pending});
        } else if (status === PURCHASE_STATUSES.notOwned) {
          applyNotOwned();
        }
      }),

      /** Also withdraws a failure to reach the store, which the result supersedes. */
      loadPrice: flow(function* () {
        if (self.lastOutcome?.status === PURCHASE_STATUSES.unavailable) {
          self.lastOutcome = null;
        }
        self.priceStatus = PRICE_STATUSES.loading;
        const product = yield billing
          .getProduct()
          .catch(error => logFailure('getProduct', error));
        self.price = product?.price ?? null;
        self.priceStatus = product
          ? PRICE_STATUSES.ready
          : PRICE_STATUSES.unavailable;
      }),

      buyPremium() {
        return runOperation(BILLING_OPERATIONS.buy);
      },

      restorePremium() {
        return runOperation(BILLING_OPERATIONS.restore);
      },

      /** Withdraws the result of the last operation, and a declined payment. */
      clearOutcome() {
        self.lastOutcome = null;
        if (self.isPaymentDeclined) {
          updateEntitlement({paymentState: PAYMENT_STATES.none});
        }
      },

      acknowledgeLapse() {
        updateEntitlement({isLapseAcknowledged: true});
      },
    };
  });
