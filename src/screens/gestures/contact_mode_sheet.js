import {useState} from 'react';
import {View} from 'react-native';
import {CONTACT_MODE_TYPES} from '../../components/actions/action_types';
import {ChoiceRow} from '../../components/cells/row';
import {OptionsSheet} from '../../components/sheets/options_sheet';
import {useTheme} from '../../theme/theme_context';

/** Asks for the number and the mode, and gives onChoose the action's fields. */
export function ContactModeSheet({contact, offeredNumber, onChoose, onClose}) {
  const {tw} = useTheme();
  const [selectedEntry, setSelectedEntry] = useState(offeredNumber);
  const hasSeveralNumbers = contact.numbers.length > 1;
  const options = Object.entries(CONTACT_MODE_TYPES).map(
    ([contactMode, {label, icon}]) => ({
      label,
      icon,
      onSelect: () =>
        onChoose({
          type: 'contact',
          contactLookupKey: contact.lookupKey,
          contactName: contact.name,
          contactNumber: selectedEntry.number,
          contactNumberLabel: selectedEntry.numberLabel,
          contactMode,
        }),
    }),
  );
  return (
    <OptionsSheet
      title={contact.name}
      message={hasSeveralNumbers ? null : selectedEntry.number}
      options={options}
      onClose={onClose}>
      {hasSeveralNumbers && (
        <View
          role="radiogroup"
          aria-label="Number"
          style={tw`mb-1 border-b border-border px-3 pb-3`}>
          {contact.numbers.map(entry => (
            <ChoiceRow
              key={entry.number}
              title={entry.number}
              subtitle={entry.numberLabel}
              isSelected={entry === selectedEntry}
              isRepeatable
              onPress={() => setSelectedEntry(entry)}
              style={tw`min-h-14 rounded-2xl px-3`}
            />
          ))}
        </View>
      )}
    </OptionsSheet>
  );
}
