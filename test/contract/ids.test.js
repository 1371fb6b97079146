import {CONTACT_MODES, GESTURES} from '../../src/stores/schemas/shortcuts';
import {TOAST_TONES} from '../../src/stores/Toasts';
import {getCapsulePosition} from '../../src/utils/capsule_geometry';
import {GLOBAL_ACTIONS, MEDIA_KEYS} from '../../src/utils/device_commands';
import {DOCUMENT_STATUSES} from '../../src/utils/document_statuses';
import {
  CONTACT_OUTCOMES,
  DISMISS_REASONS,
  FLASHLIGHT_OUTCOMES,
  LAUNCH_OUTCOMES,
  PURCHASE_STATUSES,
} from '../../src/utils/service_outcomes';
import {NO_CUTOUT_ZONE} from '../../src/utils/zone_geometry';
import {getDisplay} from '../support/displays';
import {getKotlinText, kotlinFiles, listMatches} from './android_sources';

const ENUM_PATTERN = /^enum class (\w+)\(val id: String.*?\{$(.*?)^\}/gms;

/** The JavaScript counterpart of each Kotlin enum class that has an id. */
const IDS_BY_ENUM_NAME = {
  DismissReason: DISMISS_REASONS,
  DocumentStatus: DOCUMENT_STATUSES,
  FlashlightResult: FLASHLIGHT_OUTCOMES,
  Gesture: GESTURES,
  GlobalAction: GLOBAL_ACTIONS,
  MediaKey: MEDIA_KEYS,
  PurchaseStatus: PURCHASE_STATUSES,
  ToastTone: TOAST_TONES,
};

const kotlinEnums = kotlinFiles
  .flatMap(file => [...file.text.matchAll(ENUM_PATTERN)])
  .map(([, name, body]) => ({
    name,
    ids: listMatches(body, /^ +[A-Z\d_]+\("(\w+)"/gm),
  }));

const getValueSet = ids => new Set(Object.values(ids));

it('has a counterpart for every Kotlin enum class with an id', () => {
  expect(new Set(kotlinEnums.map(({name}) => name))).toEqual(
    new Set(Object.keys(IDS_BY_ENUM_NAME)),
  );
});

it.each(kotlinEnums)('has the ids of $name', ({name, ids}) => {
  expect(getValueSet(IDS_BY_ENUM_NAME[name])).toEqual(new Set(ids));
});

it.each([
  ['AppsModule', LAUNCH_OUTCOMES],
  ['ContactsModule', CONTACT_OUTCOMES],
])('has the outcomes that %s returns', (fileName, outcomes) => {
  expect(getValueSet(outcomes)).toEqual(
    new Set(listMatches(getKotlinText(fileName), /-> "(\w+)"$/gm)),
  );
});

it('has the contact modes that ContactsModule accepts', () => {
  expect(getValueSet(CONTACT_MODES)).toEqual(
    new Set(listMatches(getKotlinText('ContactsModule'), /^ +"(\w+)" ->/gm)),
  );
});

it('aligns a capsule to the right with the value that OverlayModule expects', () => {
  const display = {
    ...getDisplay('none'),
    cutouts: [{x: 320, y: 6, width: 24, height: 24}],
  };

  expect([getCapsulePosition(display, NO_CUTOUT_ZONE).alignment]).toEqual(
    listMatches(
      getKotlinText('OverlayModule'),
      /isRightAligned = .* == "(\w+)"/g,
    ),
  );
});
