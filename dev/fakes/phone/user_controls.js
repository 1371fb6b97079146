import {PACKAGES} from './packages';
import {isServiceConnected} from './selectors';

export function createUserControls(phone) {
  function setClip(text, isSensitive) {
    const copiedAt = phone.state.recordsClipTimestamps
      ? phone.clock.getWallTimeMs()
      : 0;
    phone.updateState({clip: {text, isSensitive, copiedAt}});
  }

  return {
    /** Returns whether the zone is on the screen with gesture enabled. */
    performGesture(gesture) {
      const {zone} = phone.windows;
      if (!zone?.enabledGestures.includes(gesture)) {
        return false;
      }
      phone.recordVibration(zone.hapticLevel);
      phone.runtime.emitEvent('gesture', gesture);
      return true;
    },

    recordVibration(hapticLevel) {
      if (hapticLevel > 0) {
        phone.logs.vibrations.push(hapticLevel);
      }
    },

    pressCapsule() {
      if (phone.windows.capsule) {
        phone.runtime.emitEvent('capsulePress');
      }
    },

    /** isDetected is false for a copy that sends no accessibility event. */
    copyText(text, {isSensitive = false, isDetected = true, ...trigger} = {}) {
      setClip(text, isSensitive);
      if (isDetected) {
        phone.clickCopyButton(trigger);
      }
    },

    /** Sends the event of a control labelled Copy, without changing the clip. */
    clickCopyButton({
      sourcePackage = PACKAGES.textPad,
      isFromPasswordField = false,
    } = {}) {
      if (phone.state.isCaptureEnabled && isServiceConnected(phone.state)) {
        phone.runtime.emitEvent('copyClick', {
          sourcePackage,
          isFromPasswordField,
        });
      }
    },

    copyImage: () => setClip(null, false),

    /**
     * Closes the open dialog. answer is 'allow' or 'deny' for contacts, a
     * buy() status for a purchase, or null to dismiss it.
     */
    answerDialog: answer => phone.runtime.emitEvent('dialogAnswer', answer),

    uninstallApp(packageName) {
      const {apps, foregroundApp} = phone.state;
      phone.updateState({
        apps: apps.filter(app => app.packageName !== packageName),
      });
      if (foregroundApp === packageName) {
        phone.leaveApp();
      }
    },

    /**
     * Changes the purchase outside buy(), as a refund or a late payment does.
     * Without a connection to Play, Brim learns of it from its next query.
     */
    setPurchaseStatus(purchaseStatus) {
      phone.updateState({purchaseStatus});
      phone.runtime.emitEvent('storeUpdate');
    },

    /** Play sends no update for a declined payment; the next query shows it. */
    declinePendingPayment: () =>
      phone.updateState({purchaseStatus: 'not_owned'}),

    advanceTime: durationMs => phone.clock.advanceTime(durationMs),

    setSystemTime(wallTimeMs) {
      phone.clock.setWallTime(wallTimeMs);
      phone.runtime.emitEvent('timeChange');
    },
  };
}
