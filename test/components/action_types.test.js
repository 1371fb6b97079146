import {
  ACTION_SECTIONS,
  ACTION_TYPES,
  describeAction,
} from '../../src/components/actions/action_types';
import {ACTION_BEHAVIORS} from '../../src/stores/action_runners';
import {CARD_TYPES} from '../../src/stores/Cards';
import {
  actionFieldsSchema,
  actionTypeSchema,
  REQUIRED_FIELDS,
} from '../../src/stores/schemas/shortcuts';
import {TINTS} from '../../src/theme/tokens';
import {buildContactAction, buildNote, SAMPLE_CONTACTS} from '../support';

const RUNNABLE_TYPES = actionTypeSchema.options.filter(type => type !== 'none');

const COMPLETE_FIELDS = {
  packageName: 'com.example.maps',
  appLabel: 'Maps',
  ...buildContactAction(SAMPLE_CONTACTS[0], 'call'),
  noteId: 'note-1',
  noteMode: 'copy',
};

describe('the action tables', () => {
  it('present exactly the types of the schema', () => {
    expect(Object.keys(ACTION_TYPES)).toEqual(actionTypeSchema.options);
  });

  it('have a behavior for exactly the types that do something', () => {
    expect(Object.keys(ACTION_BEHAVIORS)).toEqual(RUNNABLE_TYPES);
  });

  it('have a chooser for exactly the types with required fields', () => {
    expect(RUNNABLE_TYPES.filter(type => ACTION_TYPES[type].chooser)).toEqual(
      Object.keys(REQUIRED_FIELDS),
    );
  });
});

describe.each(RUNNABLE_TYPES)('%s', type => {
  it('runs a function or opens a declared card', () => {
    const {card, run} = ACTION_BEHAVIORS[type];

    expect(card ? Object.values(CARD_TYPES).includes(card) : Boolean(run)).toBe(
      true,
    );
  });

  it('has a section of the picker', () => {
    expect(ACTION_SECTIONS).toHaveProperty([ACTION_TYPES[type].section]);
  });

  it('has a tint of the theme', () => {
    expect(TINTS.light).toHaveProperty([ACTION_TYPES[type].tint]);
  });

  it('has a text for lists, slots and Home', () => {
    expect(describeAction({...COMPLETE_FIELDS, type})).toMatchObject({
      label: expect.any(String),
      shortLabel: expect.any(String),
      effect: expect.any(String),
    });
  });
});

describe.each(Object.entries(REQUIRED_FIELDS))(
  'the schema of %s',
  (type, names) => {
    it.each(names)('rejects a null %s', name => {
      const fields = {...COMPLETE_FIELDS, type, [name]: null};

      expect(actionFieldsSchema.safeParse(fields).success).toBe(false);
    });
  },
);

describe('describeAction', () => {
  it('follows the type, not the fields that are set', () => {
    expect(describeAction({...COMPLETE_FIELDS, type: 'flashlight'}).label).toBe(
      'Flashlight toggle',
    );
  });

  it.each([
    ['call', 'Work', 'Call Ana Kowalski (Work)'],
    ['message', null, 'Message Ana Kowalski'],
    ['view', 'Work', 'View Ana Kowalski'],
  ])(
    'labels mode %s with the number label %s',
    (contactMode, contactNumberLabel, expectedLabel) => {
      const action = {...COMPLETE_FIELDS, contactMode, contactNumberLabel};

      expect(describeAction(action).label).toBe(expectedLabel);
    },
  );

  it('names a note by its first line', () => {
    const note = buildNote({id: 'note-1', text: '\n Shopping\n☐ milk'});

    expect(
      describeAction({type: 'note', noteMode: 'open'}, note),
    ).toMatchObject({
      label: 'Open “Shopping”',
      shortLabel: 'Shopping',
    });
  });

  it('labels a note that is not loaded without a title', () => {
    expect(describeAction({type: 'note', noteMode: 'copy'}).label).toBe(
      'Copy a note',
    );
  });
});
