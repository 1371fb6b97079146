import {PACKAGES} from '../fakes';
import {getGeometry} from '../fakes/phone/geometry';
import {isActivityVisible} from '../fakes/phone/selectors';
import {ForegroundApp} from './apps/foreground_app';
import {getRectangleStyle, joinClassNames} from './layout';
import {usePhone} from './phone_context';
import {ContactsDialog, PurchaseDialog} from './system/dialogs';
import {LockScreen} from './system/lock_screen';
import {NotificationShade} from './system/notification_shade';
import {StatusBar} from './system/status_bar';
import {Capsule} from './windows/capsule';
import {Toast} from './windows/toast';
import {useZoneTouches} from './windows/use_zone_touches';
import {Zone} from './windows/zone';

/** Draws the layers of the display, from the bottom up. */
export function Screen() {
  const {state, windows, pressHome} = usePhone();
  const {zoneHandlers, capsuleHandlers} = useZoneTouches();
  const {width, height, cutouts, insets} = getGeometry(state);
  const isCovered = state.isLocked || state.isShadeOpen;
  const isProcessInFront = isActivityVisible(state) || windows.card !== null;
  const hasDarkBackground =
    state.isDarkMode || isCovered || state.foregroundApp === PACKAGES.launcher;

  return (
    <div
      data-testid="screen"
      className={joinClassNames(
        'screen',
        state.isDarkMode && 'dark-mode',
        hasDarkBackground && 'light-bars',
      )}
      style={{
        width,
        height,
        '--status-bar-height': `${insets.top}px`,
        '--insets': `${insets.top}px ${insets.right}px ${insets.bottom}px ${insets.left}px`,
      }}>
      <div className="layer" inert={isCovered || isProcessInFront}>
        <ForegroundApp key={state.foregroundApp} />
      </div>
      {state.isProcessRunning && (
        <iframe
          key={`process-${state.processId}`}
          className="layer"
          title="Brim's process"
          src="./app.html"
          inert={isCovered || !isProcessInFront || state.dialog !== null}
        />
      )}
      {state.dialog === 'contacts' && <ContactsDialog />}
      {state.dialog === 'purchase' && <PurchaseDialog />}
      {state.isShadeOpen && <NotificationShade />}
      {state.isLocked && <LockScreen />}
      <StatusBar />
      <button className="home-bar" aria-label="Home bar" onClick={pressHome} />
      {windows.zone && <Zone zone={windows.zone} handlers={zoneHandlers} />}
      {windows.capsule && (
        <Capsule capsule={windows.capsule} handlers={capsuleHandlers} />
      )}
      {windows.toast && <Toast key={windows.toast.id} toast={windows.toast} />}
      {cutouts.map((cutout, index) => (
        <div
          key={index}
          className={`cutout ${state.cutoutShape} rotation-${state.rotation}`}
          style={getRectangleStyle(cutout)}
        />
      ))}
      {state.screenshotCount > 0 && (
        <div
          key={`flash-${state.screenshotCount}`}
          className="layer screenshot-flash"
        />
      )}
    </div>
  );
}
